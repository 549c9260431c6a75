import { groupBy, inChunks } from "@brierly/shared/collections";

import type { Entity, Meeting } from "../names/entity";
import type { Identities } from "../names/identities";

const DAYS_AT_ONCE = 100;

/** Each day on which one of the entities has a match, in order, with all meetings, new and stored. */
export async function* matchDaysOf(
  identities: Identities,
  entities: readonly Entity[],
): AsyncGenerator<Meeting[]> {
  if (entities.length === 0) return;
  const { survey, directory } = identities;
  const { log } = survey;
  const mentions = entities.flatMap((entity) => identities.mentionsOf(entity));
  const wanted = new Set(mentions.map((mention) => mention.place));
  const concernsThem = (place: number): boolean => {
    const { home, away, competition } = log.at(place);
    return wanted.has(home) || wanted.has(away) || wanted.has(competition);
  };
  const days = [...groupBy(log.places(), (place) => log.at(place).day)]
    .filter(([, places]) => places.some(concernsThem))
    .sort(([first], [second]) => first - second);

  for (const slice of inChunks(days, DAYS_AT_ONCE)) {
    const stored = await directory.catalogue.meetingsOn(slice.map(([day]) => day));
    const storedByDay = groupBy(stored, (meeting) => meeting.day);
    for (const [day, places] of slice) {
      const meetings = places
        .map((place) => identities.meetingOf(log.at(place)))
        .concat(storedByDay.get(day) ?? []);
      // One file alone is no evidence: its names stand side by side.
      if (meetings.some(({ file }) => file !== meetings[0]?.file)) yield meetings;
    }
  }
}
