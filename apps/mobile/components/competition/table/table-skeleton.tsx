import { Card } from "@brierly/ui/card";
import { Bone, Skeleton } from "@brierly/ui/skeleton";
import { Row } from "@brierly/ui/stack";
import type { ReactElement } from "react";

const ROWS = 10;

export function TableSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Bone height="touch" borderRadius="control" />
      <Card gap={20}>
        {Array.from({ length: ROWS }, (_, row) => (
          <Row key={row} gap="md">
            <Bone width={24} height={24} />
            <Bone width="40%" />
            <Bone width="30%" marginLeft="auto" />
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}
