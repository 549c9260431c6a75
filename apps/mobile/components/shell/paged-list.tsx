import { Button } from "@brierly/ui/button";
import { usePullToRefresh } from "@brierly/ui/screen";
import { Spinner } from "@brierly/ui/spinner";
import { Stack } from "@brierly/ui/stack";
import { space } from "@brierly/ui/theme";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";

import { OfflineStamp, useIsSavedCopy, type WatchedQuery } from "./offline-notes";
import { PausedWhileHidden } from "./paused-while-hidden";
import { QueryState } from "./query-state";

/** How far beyond the screen rows are kept drawn, in points. */
const DRAW_DISTANCE = 250;

interface PagedQuery extends WatchedQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

/** The button stays for when reaching the end did not bring the next page. */
export function NextPage({ query }: { query: PagedQuery }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Stack minHeight={64} justifyContent="center">
      {query.isFetchingNextPage ? (
        <Spinner />
      ) : (
        <Button
          variant="link"
          label={t("actions.showMore")}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Stack>
  );
}

/** A browser reports the end of a scroll late, and at offset 0 if the screen is covered by then. */
function ScrollWhileShown({ onScroll, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      {...props}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
      }}
    />
  );
}

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  "renderItem" | "keyExtractor" | "getItemType"
> {
  query: PagedQuery;
  items: readonly Item[];
  /** Scrolls with the list. It takes the offline stamp's place, so put one in it. */
  header?: ReactElement;
  empty: ReactElement;
  skeleton?: ReactElement;
}

/** A long list with its gutters, states, paging and pull to refresh. */
export function PagedList<Item>({
  query,
  items,
  header,
  empty,
  skeleton,
  ...rows
}: PagedListProps<Item>): ReactElement {
  const queryClient = useQueryClient();
  const refreshControl = usePullToRefresh(() => queryClient.invalidateQueries());
  const stamp = useIsSavedCopy(query) ? (
    <Stack marginBottom="md">
      <OfflineStamp query={query} />
    </Stack>
  ) : null;

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.error) void query.fetchNextPage();
  }

  return (
    <PausedWhileHidden>
      <FlashList
        {...rows}
        data={items}
        contentContainerStyle={items.length === 0 ? styles.emptyContent : styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        renderScrollComponent={ScrollWhileShown}
        drawDistance={DRAW_DISTANCE}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        ListHeaderComponent={header ?? stamp}
        ListFooterComponent={<NextPage query={query} />}
        ListEmptyComponent={
          <QueryState query={query} skeleton={skeleton} stamp={false}>
            {() => empty}
          </QueryState>
        }
      />
    </PausedWhileHidden>
  );
}

const gutters = { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg };
const styles = StyleSheet.create({ content: gutters, emptyContent: { ...gutters, flexGrow: 1 } });
