import { useApiMutation } from "@brierly/api-client/hooks";
import { staffDataRoutes } from "@brierly/shared/routes/staff-data";
import type { SportId } from "@brierly/shared/sports";
import { counted } from "@brierly/shared/text";
import { GitMerge } from "lucide-react";
import { useState, type ReactElement } from "react";

import { Card } from "../../parts/card";
import { ConfirmButton } from "../../parts/confirm-button";
import { NamePicker, type PickedName } from "../../parts/name-picker";
import { Failure, Notice } from "../../parts/notice";

export function MergeTeams({ sportId }: { sportId: SportId }): ReactElement {
  const [removed, setRemoved] = useState<PickedName | null>(null);
  const [kept, setKept] = useState<PickedName | null>(null);
  const merge = useApiMutation(staffDataRoutes.merge, { onSuccess: () => setRemoved(null) });
  const body = kept?.id && removed?.id ? { keptId: kept.id, removedId: removed.id } : null;

  return (
    <Card title="Merge two teams">
      <p className="muted">For one team that is stored under two spellings.</p>
      <NamePicker
        label="Duplicate"
        search={{ sportId, kind: "team" }}
        value={removed}
        onChange={setRemoved}
      />
      <NamePicker
        label="Team to keep"
        search={{ sportId, kind: "team" }}
        value={kept}
        onChange={setKept}
      />
      <Failure error={merge.error} />
      {merge.data && (
        <Notice tone="accent">
          Merged: {counted(merge.data.movedEvents, "event")} moved,{" "}
          {counted(merge.data.joinedEvents, "duplicate")} joined. Forecasts are being made again.
        </Notice>
      )}
      <ConfirmButton
        variant="tinted"
        icon={GitMerge}
        label="Merge"
        question={`Merge ${removed?.name} into ${kept?.name}?`}
        disabled={!body}
        busy={merge.isPending}
        onConfirm={() => body && merge.mutate({ body })}
      >
        Its events, players and names pass to {kept?.name}, and members keep their unlocks and
        follows. This cannot be undone.
      </ConfirmButton>
    </Card>
  );
}
