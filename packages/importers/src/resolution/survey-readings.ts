import { setImmediate as letOthersRun } from "node:timers/promises";

import type { Problem } from "@brierly/shared/records/source";

import type { Reading } from "../reading";
import { Survey } from "./names/survey";
import { BadRowsError } from "./refusal";

/** Enough to show what is wrong with a file, without reading all of a large one. */
const MOST_PROBLEMS = 1000;

export type Readings = Iterable<Reading> | AsyncIterable<Reading>;

interface SurveyOptions {
  today: string;
  skipBadRows?: boolean;
  onProgress?(shareRead: number): void;
}

/** Reads everything once before anything is written. A bad row refuses it all, unless left out. */
export async function surveyReadings(readings: Readings, options: SurveyOptions): Promise<Survey> {
  const survey = new Survey(options.today);
  let problems: Problem[] = [];
  for await (const reading of readings) {
    if (!options.skipBadRows) problems = problems.concat(reading.problems).slice(0, MOST_PROBLEMS);
    if (problems.length === MOST_PROBLEMS) break;
    survey.add(reading.batch);
    if (reading.progress?.total) {
      options.onProgress?.(reading.progress.done / reading.progress.total);
    }
    await letOthersRun();
  }
  if (problems.length > 0) throw new BadRowsError({ problems });
  return survey;
}
