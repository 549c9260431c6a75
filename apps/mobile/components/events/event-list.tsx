import { eventsOf } from "@brierly/api-client/events";
import type { ApiPages } from "@brierly/api-client/hooks";
import type { eventRoutes } from "@brierly/shared/routes/events";
import type { SportEvent } from "@brierly/shared/schemas/event";
import { colors, radius, space } from "@brierly/ui/theme";
import type { ListRenderItemInfo } from "@shopify/flash-list";
import { memo, useCallback, useMemo, type ComponentProps, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PagedList } from "../shell/paged-list";
import { EventRow } from "./event-row";
import { EventsSkeleton } from "./events-skeleton";
import { CompetitionHeader, FavouritesHeader } from "./group-header";
import { listItems, type GroupItem, type ListItem } from "./list-items";
import { useOpenEvent } from "./use-open-event";

function GroupHeader({
  isFavourites,
  sample,
  detail,
}: Omit<GroupItem, "key" | "kind">): ReactElement {
  if (isFavourites) return <FavouritesHeader detail={detail} />;
  return (
    <CompetitionHeader
      id={sample.competitionId}
      name={sample.competition}
      sportId={sample.sportId}
      round={detail}
    />
  );
}

/** The list is flat, so each row draws its own slice of its group's card. */
const GroupedRow = memo(function GroupedRow({
  endsGroup,
  ...row
}: ComponentProps<typeof EventRow> & { endsGroup: boolean }): ReactElement {
  return (
    <View style={[styles.slice, endsGroup && styles.lastSlice]}>
      <EventRow {...row} />
    </View>
  );
});

interface EventListProps {
  query: ApiPages<typeof eventRoutes.list>;
  /** The day's events of the member's favourites, which lead the list. */
  favourites?: readonly SportEvent[];
  header?: ReactElement;
  empty: ReactElement;
  selectedId?: string;
  /** Puts an event on screen in place of opening its page. */
  onShow?: (eventId: string) => void;
}

const keyOf = (item: ListItem): string => item.key;

/** A row is reused for an event of the same status, which needs new words but no new parts. */
function kindOf(item: ListItem): string {
  return item.kind === "event" ? item.event.status : item.kind;
}

export function EventList({
  query,
  favourites,
  header,
  empty,
  selectedId,
  onShow,
}: EventListProps): ReactElement {
  const { openEvent, openingId } = useOpenEvent(onShow);
  const items = useMemo(
    () => listItems(eventsOf(query.data), favourites),
    [query.data, favourites],
  );

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ListItem>): ReactElement => {
      if (item.kind === "group") {
        return (
          <GroupHeader isFavourites={item.isFavourites} sample={item.sample} detail={item.detail} />
        );
      }
      return (
        <GroupedRow
          event={item.event}
          endsGroup={item.endsGroup}
          selected={item.key === selectedId}
          busy={item.key === openingId}
          onPress={openEvent}
        />
      );
    },
    [openEvent, openingId, selectedId],
  );

  return (
    <PagedList
      query={query}
      items={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={kindOf}
      header={header}
      empty={empty}
      skeleton={<EventsSkeleton />}
    />
  );
}

const styles = StyleSheet.create({
  slice: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  lastSlice: {
    overflow: "hidden",
    marginBottom: space.md,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
  },
});
