import { ListGroup } from "@brierly/ui/list";
import { Bone, Skeleton } from "@brierly/ui/skeleton";
import { Row, Stack } from "@brierly/ui/stack";
import type { ReactElement } from "react";

function SideBones({ width }: { width: `${number}%` }): ReactElement {
  return (
    <Row gap="sm">
      <Bone width={24} height={24} />
      <Bone width={width} />
    </Row>
  );
}

function RowBones(): ReactElement {
  return (
    <Row gap="lg" height="eventRow" paddingLeft={20} paddingRight="md">
      <Bone width={36} />
      <Stack flex={1} gap="xs">
        <SideBones width="60%" />
        <SideBones width="45%" />
      </Stack>
      <Bone width={32} height={32} />
    </Row>
  );
}

export function EventsSkeleton({ groups = 2 }: { groups?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: groups }, (_, index) => (
        <ListGroup key={index}>
          <Row gap="sm" height="touch" paddingHorizontal="lg" backgroundColor="raised">
            <Bone width={16} height={16} />
            <Bone width={112} />
          </Row>
          <RowBones />
          <RowBones />
        </ListGroup>
      ))}
    </Skeleton>
  );
}
