import { otherSide } from "@brierly/shared/outcomes";
import { shiftDay } from "@brierly/shared/rules/days";
import {
  selectionSizes,
  type ModelFavourite,
  type MultiSelection,
} from "@brierly/shared/schemas/pick";
import { sports } from "@brierly/shared/sports";
import { joinDetails } from "@brierly/shared/text";
import { isWeekend } from "date-fns/isWeekend";
import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { useFormat, type Format } from "../../lib/i18n/locale-provider";
import { useMatchup } from "../analysis/matchup";
import { eventDay, phaseOf, statusLabel } from "../events/event-status";

const NO_BREAK_SPACE = "\u00A0";

/** The chosen side's score comes first, as its name does. */
function scoreFor({ event: { scoreHome, scoreAway }, label }: ModelFavourite): string | null {
  if (scoreHome === null || scoreAway === null) return null;
  return label === "away" ? `${scoreAway}–${scoreHome}` : `${scoreHome}–${scoreAway}`;
}

/** Sun 14:00, 1–0 · Live 67', 2–1 or Postponed. */
function standingOf(favourite: ModelFavourite, t: TFunction<"events">, format: Format): string {
  const { event } = favourite;
  const phase = phaseOf(event);
  const status = statusLabel(event, t, format);
  const day = eventDay(event, format);
  if (phase === "unconfirmed") return joinDetails(format.relativeDay(day), status);
  if (phase === "upcoming" && day !== format.today) {
    return `${format.relativeDay(day)} ${status}`.replaceAll(" ", NO_BREAK_SPACE);
  }
  const isPlainResult = phase === "finished" && !event.ending;
  return joinDetails(scoreFor(favourite), !isPlainResult && status);
}

/** "Alderwick win" over "v Marrow Vale · Sun 14:00". */
export function useFavouriteWords(favourite: ModelFavourite): { title: string; detail: string } {
  const { t } = useTranslation("picks");
  const { t: tEvents } = useTranslation("events");
  const format = useFormat();
  const { event, label } = favourite;
  const { names } = useMatchup(event);
  const when = standingOf(favourite, tEvents, format);

  if (label === "draw") {
    return { title: names.draw, detail: joinDetails(tEvents("versus", names), when) };
  }
  return {
    title: t(`wins.${sports[event.sportId].playedBy}`, { name: names[label] }),
    detail: joinDetails(t("against", { name: names[otherSide(label)] }), when),
  };
}

function occasionOf(
  { legs }: MultiSelection,
  format: Format,
): "today" | "tomorrow" | "weekend" | "any" {
  const days = legs.map(({ event }) => eventDay(event, format));
  if (days.every((day) => day === format.today)) return "today";
  if (days.every((day) => day === shiftDay(format.today, 1))) return "tomorrow";
  return days.every((day) => isWeekend(parseISO(day))) ? "weekend" : "any";
}

interface SelectionWords {
  name: string;
  scope: string;
  /** The product of the percentages on screen, so that anyone who multiplies them gets the same. */
  combined: string;
}

export function useSelectionWords(selection: MultiSelection): SelectionWords {
  const { t } = useTranslation(["picks", "common"]);
  const format = useFormat();
  const {
    legs,
    scopes: [scope = "all"],
  } = selection;
  const size = selectionSizes.find((known) => known === legs.length);
  const product = legs.reduce((share, { percent }) => share * percent, 1) / 100 ** legs.length;
  return {
    name: t(`names.${occasionOf(selection, format)}`, {
      size: size ? t(`sizes.${size}`) : legs.length,
    }),
    scope: scope === "all" ? t("selection.allSports") : t(`common:sports.${scope}`),
    combined: format.percent(product, product < 0.01 ? 1 : 0),
  };
}
