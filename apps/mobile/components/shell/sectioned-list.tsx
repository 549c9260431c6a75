import { SectionLabel } from "@brierly/ui/card";
import { Icon } from "@brierly/ui/icon";
import { Stack } from "@brierly/ui/stack";
import { Tappable } from "@brierly/ui/tappable";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ComponentProps, ReactElement, ReactNode } from "react";

import { PagedList } from "./paged-list";

export interface Section {
  label: string;
  aside?: string;
  /** Makes the label a link. */
  onPress?: () => void;
}

interface Entry<Item> {
  item: Item;
  section: Section;
  isFirst: boolean;
  isLast: boolean;
}

function entriesOf<Item>(
  items: readonly Item[],
  sectionOf: (item: Item) => Section,
): Entry<Item>[] {
  const placed = items.map((item) => ({ item, section: sectionOf(item) }));
  return placed.map(({ item, section }, index) => ({
    item,
    section,
    isFirst: placed[index - 1]?.section.label !== section.label,
    isLast: placed[index + 1]?.section.label !== section.label,
  }));
}

function SectionHeading({ label, aside, onPress }: Section): ReactElement {
  if (!onPress) return <SectionLabel label={label} aside={aside} />;
  return (
    <Tappable
      role="link"
      flexDirection="row"
      alignItems="center"
      marginTop={-8}
      marginBottom={-12}
      onPress={onPress}
    >
      <Stack flex={1} paddingBottom="sm">
        <SectionLabel label={label} aside={aside} />
      </Stack>
      <Icon icon={ChevronRight} size={16} color="textMuted" />
    </Tappable>
  );
}

/** The list is flat, so each row draws its own slice of its section's card. */
function CardSlice({
  entry,
  children,
}: {
  entry: Entry<unknown>;
  children: ReactNode;
}): ReactElement {
  const { section, isFirst, isLast } = entry;
  const top = isFirst ? "panel" : 0;
  const bottom = isLast ? "panel" : 0;
  return (
    <Stack gap="md" paddingBottom={isLast ? "md" : 0}>
      {isFirst && <SectionHeading {...section} />}
      <Stack
        overflow="hidden"
        borderWidth={1}
        borderTopWidth={isFirst ? 1 : 0}
        borderTopLeftRadius={top}
        borderTopRightRadius={top}
        borderBottomLeftRadius={bottom}
        borderBottomRightRadius={bottom}
        borderColor="border"
        backgroundColor="card"
      >
        {children}
      </Stack>
    </Stack>
  );
}

interface SectionedListProps<Item> extends Pick<
  ComponentProps<typeof PagedList>,
  "query" | "header" | "empty"
> {
  items: readonly Item[];
  /** Neighbours with the same label share a card. */
  sectionOf: (item: Item) => Section;
  renderRow: (item: Item) => ReactNode;
}

export function SectionedList<Item extends { id: string | number }>({
  items,
  sectionOf,
  renderRow,
  ...list
}: SectionedListProps<Item>): ReactElement {
  return (
    <PagedList
      {...list}
      items={entriesOf(items, sectionOf)}
      keyExtractor={({ item }) => String(item.id)}
      renderItem={({ item: entry }) => <CardSlice entry={entry}>{renderRow(entry.item)}</CardSlice>}
    />
  );
}
