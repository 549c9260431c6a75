import { sum } from "@brierly/shared/numbers";
import { Row, Stack } from "@brierly/ui/stack";
import type { ReactElement } from "react";

export interface Tile {
  /** It carries its own `key`. */
  card: ReactElement;
  /** Roughly how many rows tall it is. Measuring would make cards jump between the columns. */
  rows: number;
}

/** A card's title and padding, in rows. */
const FRAME_ROWS = 2;

function heightOf(column: readonly Tile[]): number {
  return sum(column.map(({ rows }) => rows + FRAME_ROWS));
}

function inTwoColumns(tiles: readonly Tile[]): Tile[][] {
  const left: Tile[] = [];
  const right: Tile[] = [];
  for (const tile of tiles) {
    const shorter = heightOf(left) <= heightOf(right) ? left : right;
    shorter.push(tile);
  }
  return [left, right];
}

export function Columns({
  tiles,
  wide,
}: {
  tiles: readonly Tile[];
  wide: boolean;
}): ReactElement | null {
  if (tiles.length === 0) return null;
  const columns = wide && tiles.length > 1 ? inTwoColumns(tiles) : [tiles];
  return (
    <Row gap="md" alignItems="flex-start">
      {columns.map((column, index) => (
        <Stack key={index} flex={1} gap="md">
          {column.map(({ card }) => card)}
        </Stack>
      ))}
    </Row>
  );
}
