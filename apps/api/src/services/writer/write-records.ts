import { emptyReading } from "@brierly/importers/reading";
import type { Channel } from "@brierly/importers/resolution/channel";
import { toInjuryReport, toPlayerRating } from "@brierly/importers/resolution/injuries";
import { Ledger } from "@brierly/importers/resolution/ledger";
import { placeMatches, type Placement } from "@brierly/importers/resolution/place-matches";
import { refuse } from "@brierly/importers/resolution/refusal";
import type { NameOptions } from "@brierly/importers/resolution/resolve-names";
import { surveyReadings, type Readings } from "@brierly/importers/resolution/survey-readings";
import type { PlayerRating } from "@brierly/shared/records/match";
import type { SourceBatch, SourceMatch } from "@brierly/shared/records/source";
import { utcDay } from "@brierly/shared/rules/days";
import type { ImportReport } from "@brierly/shared/schemas/import-report";

import type { Storage } from "../../dependencies";
import type { Reaction } from "../changes/change";
import { reactions } from "../changes/reactions";
import { Aftermath } from "./aftermath";
import { openForDryRun, openForWriting, type Destination } from "./destinations";
import { inWriteTransaction } from "./transaction";
import type { GivenReport } from "./write-injuries";

/** About how much of an import's time the first pass takes. */
const CHECKING_SHARE = 0.1;

export interface WriteProgress {
  phase: "checking" | "writing";
  /** Of the whole import, from 0 to 1. */
  share: number;
}

export interface WriteOptions extends NameOptions {
  channel: Channel;
  skipBadRows?: boolean;
  /** Reports what would happen, and neither writes nor locks anything. */
  dryRun?: boolean;
  onProgress?(progress: WriteProgress): void;
  /** The product's own unless given. */
  reactions?: readonly Reaction[];
}

interface SideRecords {
  injuries: GivenReport[];
  ratings: PlayerRating[];
}

/** Yields each chunk's matches, and sets its other records aside for when the matches are in. */
async function* matchesOf(
  readings: Readings,
  { identities, ledger }: Placement,
  aside: SideRecords,
  { onProgress }: WriteOptions,
): AsyncGenerator<SourceMatch[]> {
  let done = 0;
  for await (const reading of readings) {
    const { matches, injuries, playerRatings } = reading.batch;
    ledger.enterReading(reading);
    for (const injury of injuries) {
      aside.injuries.push({
        report: toInjuryReport(injury, identities),
        dated: injury.date !== undefined,
      });
    }
    for (const rating of playerRatings) aside.ratings.push(toPlayerRating(rating, identities));
    const unchecked = matches[identities.survey.matchRecords - done];
    if (unchecked) refuse(unchecked.origin, "the files changed while they were being read");
    yield matches;
    done += matches.length;
    const written = done / Math.max(identities.survey.matchRecords, 1);
    onProgress?.({ phase: "writing", share: CHECKING_SHARE + written * (1 - CHECKING_SHARE) });
  }
}

async function write(
  destination: Destination,
  readings: Readings,
  options: WriteOptions,
): Promise<ImportReport> {
  const { resolution, events } = destination;
  const { identities } = resolution;
  const { channel, skipBadRows } = options;
  const ledger = new Ledger(identities.survey.matchRecords);
  ledger.enterNames(resolution);

  const aside: SideRecords = { injuries: [], ratings: [] };
  const placement = { identities, channel, ledger, skipBadRows };
  await placeMatches(placement, matchesOf(readings, placement, aside, options), events);

  const injuries = await destination.takeInjuries(aside.injuries);
  const playerRatings = await destination.takeRatings(aside.ratings);
  await destination.finish?.(ledger.report);
  return { ...ledger.report, injuries, playerRatings };
}

/**
 * The one writer of sports data. It reads the records twice, first to check them and their names
 * and then to write them in one transaction, so that it never holds more than a chunk.
 */
export async function writeRecords(
  { db, clock }: Storage,
  read: () => Readings,
  options: WriteOptions,
): Promise<ImportReport> {
  const { channel, dryRun, skipBadRows, onProgress } = options;
  const survey = await surveyReadings(read(), {
    today: utcDay(clock.now()),
    skipBadRows,
    onProgress: (checked) => onProgress?.({ phase: "checking", share: checked * CHECKING_SHARE }),
  });

  return inWriteTransaction(db, async (transaction) => {
    if (dryRun) return write(await openForDryRun(transaction, survey, options), read(), options);
    const context = { db: transaction, now: clock.now(), channel };
    const aftermath = new Aftermath(context, options.reactions ?? reactions);
    return write(await openForWriting(aftermath, survey, options), read(), options);
  });
}

export function writeBatch(
  storage: Storage,
  batch: Partial<SourceBatch>,
  options: WriteOptions,
): Promise<ImportReport> {
  const empty = emptyReading();
  return writeRecords(storage, () => [{ ...empty, batch: { ...empty.batch, ...batch } }], options);
}
