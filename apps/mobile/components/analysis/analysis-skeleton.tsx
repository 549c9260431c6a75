import { Card } from "@brierly/ui/card";
import { Bone, Skeleton } from "@brierly/ui/skeleton";
import { Row, Stack } from "@brierly/ui/stack";
import type { ReactElement } from "react";

function SideBones(): ReactElement {
  return (
    <Stack flex={1} alignItems="center" gap="md">
      <Bone width={64} height={64} />
      <Bone width={96} height={16} />
      <Bone width={64} />
    </Stack>
  );
}

export function AnalysisSkeleton({ withHeader }: { withHeader?: boolean }): ReactElement {
  return (
    <Skeleton>
      {withHeader && (
        <Row paddingTop="xs" paddingBottom="xl">
          <SideBones />
          <Bone width={72} height={24} />
          <SideBones />
        </Row>
      )}
      <Card gap="lg">
        <Bone width="35%" height={16} />
        <Row justifyContent="space-between">
          <Bone width={72} height={40} borderRadius="control" />
          <Bone width={72} height={40} borderRadius="control" />
        </Row>
        <Bone />
        <Bone height={88} borderRadius="control" />
      </Card>
      <Card gap="lg">
        <Bone width="30%" height={16} />
        <Bone width="90%" />
        <Bone width="75%" />
        <Bone width="60%" />
      </Card>
    </Skeleton>
  );
}
