import type { Dependencies } from "../dependencies";
import type { Endpoint } from "../http/endpoint";
import { accountEndpoints } from "./account";
import { accuracyEndpoints } from "./accuracy";
import { alertEndpoints } from "./alerts";
import { analysisEndpoints } from "./analyses";
import { authEndpoints } from "./auth";
import { eventEndpoints } from "./events";
import { favouriteEndpoints } from "./favourites";
import { followEndpoints } from "./follows";
import { inboxEndpoints } from "./inbox";
import { ingestEndpoints } from "./ingest";
import { meEndpoints } from "./me";
import { pageEndpoints } from "./pages";
import { pickEndpoints } from "./picks";
import { searchEndpoints } from "./search";
import { staffDataEndpoints } from "./staff/data";
import { oversightEndpoints } from "./staff/oversight";
import { staffSessionEndpoints } from "./staff/session";
import { staffTicketEndpoints } from "./staff/tickets";
import { uploadEndpoints } from "./staff/uploads";
import { subjectPageEndpoints } from "./subject-pages";
import { subscriptionEndpoints } from "./subscriptions";
import { ticketEndpoints } from "./tickets";

export function productEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    ...authEndpoints(dependencies),
    ...meEndpoints(dependencies),
    ...subscriptionEndpoints(dependencies),
    ...accountEndpoints(dependencies),
    ...pageEndpoints(dependencies),
    ...eventEndpoints(dependencies),
    ...analysisEndpoints(dependencies),
    ...searchEndpoints(dependencies),
    ...favouriteEndpoints(dependencies),
    ...subjectPageEndpoints(dependencies),
    ...accuracyEndpoints(dependencies),
    ...pickEndpoints(dependencies),
    ...followEndpoints(dependencies),
    ...alertEndpoints(dependencies),
    ...inboxEndpoints(dependencies),
    ...ingestEndpoints(dependencies),
    ...ticketEndpoints(dependencies),
    ...staffSessionEndpoints(dependencies),
    ...staffTicketEndpoints(dependencies),
    ...staffDataEndpoints(dependencies),
    ...uploadEndpoints(dependencies),
    ...oversightEndpoints(dependencies),
  ];
}
