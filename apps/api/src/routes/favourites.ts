import { favouriteRoutes } from "@brierly/shared/routes/favourites";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import {
  addFavourite,
  readFavouriteEvents,
  readFavourites,
  removeFavourite,
} from "../services/subjects/favourites";

export function favouriteEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(favouriteRoutes.list, async ({ member }) => ({
      favourites: await readFavourites(dependencies, member),
    })),
    endpoint(favouriteRoutes.events, async ({ member, query }) => ({
      events: await readFavouriteEvents(dependencies, member, query),
    })),
    endpoint(favouriteRoutes.add, ({ member, params }) =>
      addFavourite(dependencies, member, params.id),
    ),
    endpoint(favouriteRoutes.remove, ({ member, params }) =>
      removeFavourite(dependencies, member, params.id),
    ),
  ];
}
