import type { SportEvent } from "@brierly/shared/schemas/event";

export interface GroupItem {
  kind: "group";
  key: string;
  isFavourites: boolean;
  /** Any event of the group, for its competition and sport. */
  sample: SportEvent;
  /** What all its events share: their round, or among favourites their competition. */
  detail: string | null;
}

export interface EventItem {
  kind: "event";
  key: string;
  event: SportEvent;
  endsGroup: boolean;
}

export type ListItem = GroupItem | EventItem;

const FAVOURITES = "favourites";

function groupItems(key: string, events: readonly SportEvent[]): ListItem[] {
  const [sample] = events;
  if (!sample) return [];

  const isFavourites = key === FAVOURITES;
  const field = isFavourites ? "competition" : "round";
  const detail = events.every((event) => event[field] === sample[field]) ? sample[field] : null;
  const rows = events.map((event, index): EventItem => {
    return { kind: "event", key: event.id, event, endsGroup: index === events.length - 1 };
  });
  return [{ kind: "group", key, isFavourites, sample, detail }, ...rows];
}

/** Favourites first, then a group for each competition. No event is listed twice. */
export function listItems(
  events: readonly SportEvent[],
  favourites: readonly SportEvent[] = [],
): ListItem[] {
  const groups = new Map<string, SportEvent[]>([[FAVOURITES, [...favourites]]]);
  const listed = new Set(favourites.map((event) => event.id));

  for (const event of events) {
    if (listed.has(event.id)) continue;
    listed.add(event.id);
    const group = groups.get(event.competitionId) ?? [];
    group.push(event);
    groups.set(event.competitionId, group);
  }
  return Array.from(groups).flatMap(([key, group]) => groupItems(key, group));
}
