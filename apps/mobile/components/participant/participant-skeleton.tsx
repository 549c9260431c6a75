import { Card } from "@brierly/ui/card";
import { Bone, Skeleton } from "@brierly/ui/skeleton";
import { Row, Stack } from "@brierly/ui/stack";
import type { ReactElement } from "react";

export function ParticipantSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row gap="lg">
        <Bone width={72} height={72} />
        <Stack flex={1} gap="md">
          <Bone width="60%" height={24} />
          <Bone width="80%" />
        </Stack>
      </Row>
      <Bone height="touch" borderRadius="control" />
      {[160, 64].map((height) => (
        <Card key={height} gap="lg">
          <Bone width="40%" height={16} />
          <Bone height={height} borderRadius="control" />
        </Card>
      ))}
    </Skeleton>
  );
}
