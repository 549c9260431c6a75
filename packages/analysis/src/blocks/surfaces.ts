import { surfaceRatingsOf } from "@brierly/models/tennis/surface-ratings";
import { unique } from "@brierly/shared/collections";
import { surfaces, type Match, type Surface } from "@brierly/shared/records/match";
import type { DuelBlock } from "@brierly/shared/schemas/blocks";

import { bySide } from "../appearances";
import type { Study } from "../evidence";
import { phrase } from "../wording";
import { duelBlock, duelRow } from "./duel";
import { winRateRow } from "./season-stats";

function ownSurfaceFirst({ surface }: Match): readonly Surface[] {
  return surface ? unique([surface, ...surfaces]) : surfaces;
}

export function surfaceRecords({ fixture, sample }: Study): DuelBlock | undefined {
  const rows = ownSurfaceFirst(fixture).map((surface) => {
    const onSurface = bySide((side) =>
      sample.appearances[side].filter(({ match }) => match.surface === surface),
    );
    return winRateRow(surface, onSurface);
  });
  return duelBlock({ caption: phrase("wonAndLost"), rows });
}

export function surfaceRatings({ fixture, state }: Study): DuelBlock | undefined {
  const ratings = bySide((side) => surfaceRatingsOf(state, fixture[side], fixture.date));
  const style = { format: "integer", better: "higher" } as const;
  return duelBlock({
    headline: duelRow({ key: "overallRating", ...style }, (side) => ratings[side]?.overall),
    rows: ownSurfaceFirst(fixture).map((surface) =>
      duelRow({ key: surface, ...style }, (side) => ratings[side]?.bySurface[surface]),
    ),
  });
}
