import { EventSet } from "@brierly/importers/resolution/events/event-set";
import { FirstMeetings } from "@brierly/importers/resolution/events/first-meetings";
import type { Identities } from "@brierly/importers/resolution/names/identities";
import type { Survey } from "@brierly/importers/resolution/names/survey";
import type { EventStore } from "@brierly/importers/resolution/place-matches";
import {
  resolveNames,
  type NameOptions,
  type Resolution,
} from "@brierly/importers/resolution/resolve-names";
import type { PlayerRating } from "@brierly/shared/records/match";
import type { ImportCounts } from "@brierly/shared/schemas/import-report";

import type { Database } from "../../database/schema";
import { storedCatalogue } from "../../repositories/catalogue";
import { analyseEvents, findCandidateEvents } from "../../repositories/event-records";
import type { Aftermath } from "./aftermath";
import { writeEvents } from "./write-events";
import { planInjuries, writeInjuries, type GivenReport } from "./write-injuries";
import { writeNames } from "./write-names";
import { planRatings, writeRatings } from "./write-ratings";

const ROWS_WORTH_ANALYSING = 10_000;
/** Bounds a dry run's memory. It misses only that rows further apart are about the same match. */
const EVENTS_REMEMBERED = 100_000;

/** Where an import's records go, once its names are resolved. */
export interface Destination {
  resolution: Resolution;
  events: EventStore;
  takeInjuries(reports: GivenReport[]): Promise<ImportCounts>;
  takeRatings(ratings: PlayerRating[]): Promise<ImportCounts>;
  finish?(events: ImportCounts): Promise<void>;
}

function storedEventFinder(db: Database, identities: Identities): EventStore["find"] {
  const firstMeetings = new FirstMeetings(identities);
  return (lookups) => findCandidateEvents(db, lookups, firstMeetings);
}

export async function openForWriting(
  aftermath: Aftermath,
  survey: Survey,
  options: NameOptions,
): Promise<Destination> {
  const { db } = aftermath.context;
  const { resolution, absorbedPools } = await writeNames(aftermath.context, survey, options);
  const { identities } = resolution;
  return {
    resolution,
    events: {
      find: storedEventFinder(db, identities),
      save: (writes) => writeEvents(aftermath, identities.directory, writes),
    },
    takeInjuries: (reports) => writeInjuries(aftermath, reports),
    takeRatings: (ratings) => writeRatings(aftermath, identities.directory, ratings),
    async finish({ added }) {
      if (added >= ROWS_WORTH_ANALYSING) await analyseEvents(db);
      await aftermath.finish(absorbedPools);
    },
  };
}

/** Only reads, and so takes no lock that could hold up a live feed. Events change in memory. */
export async function openForDryRun(
  db: Database,
  survey: Survey,
  options: NameOptions,
): Promise<Destination> {
  const resolution = await resolveNames(survey, storedCatalogue(db), options);
  const findStored = storedEventFinder(db, resolution.identities);
  let events = new EventSet();
  return {
    resolution,
    events: {
      async find(lookups) {
        if (events.size > EVENTS_REMEMBERED) events = new EventSet();
        events.fillFrom(await findStored(lookups));
        return events;
      },
      save: () => Promise.resolve(),
    },
    takeInjuries: async (reports) => (await planInjuries(db, reports)).counts,
    takeRatings: async (ratings) => (await planRatings(db, ratings)).counts,
  };
}
