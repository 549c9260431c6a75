import type { History } from "@brierly/importers/resolution/load-history";
import { withAbsences } from "@brierly/models/absences";
import { modelsOf } from "@brierly/models/registry";
import { unique } from "@brierly/shared/collections";
import type { ModelName } from "@brierly/shared/model-names";
import type { SportId } from "@brierly/shared/sports";

import { OperatorError } from "../operator-error";

export interface SportHistory extends History {
  sportId: SportId;
}

/** The files' matches in one sport, each with the absences that were known on its day. */
export function narrowToSport(history: History, wanted: SportId | undefined): SportHistory {
  const matches = history.matches.filter(({ sportId }) => sportId === (wanted ?? sportId));
  const found = unique(matches.map(({ sportId }) => sportId));
  const [sportId] = found;
  if (sportId === undefined) {
    throw new OperatorError(`The files hold no ${wanted ? `${wanted} ` : ""}matches.`);
  }
  if (found.length > 1) {
    const named = new Intl.ListFormat("en-GB").format(found);
    throw new OperatorError(`The files hold ${named}. Choose one with --sport.`);
  }
  return { ...history, sportId, matches: withAbsences(matches, history.injuries) };
}

export function requireModel(sportId: SportId, model: ModelName): void {
  const available = modelsOf(sportId);
  if (available.includes(model)) return;
  throw new OperatorError(
    `There is no ${model} model for ${sportId}. Choose ${available.join(" or ")}.`,
  );
}
