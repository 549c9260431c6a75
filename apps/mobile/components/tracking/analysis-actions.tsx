import { useFollowOf } from "@brierly/api-client/follows";
import type { Outcome } from "@brierly/shared/outcomes";
import { judgeFollow } from "@brierly/shared/rules/follows";
import { isBeforeStart } from "@brierly/shared/rules/freshness";
import type { Analysis } from "@brierly/shared/schemas/analysis";
import { ListGroup, ListRow } from "@brierly/ui/list";
import { Row } from "@brierly/ui/stack";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import BookmarkCheck from "lucide-react-native/icons/bookmark-check";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useNow } from "../../lib/clock";
import { useShowError } from "../../lib/errors";
import { useMatchup } from "../analysis/matchup";
import { FeatureButton } from "./feature-button";
import { FollowSheet, outcomeName } from "./follow-sheet";
import { FollowStatus } from "./follow-status";

interface ActionProps {
  analysis: Analysis;
}

/** A choice shows while it is being saved, and goes back if saving fails. */
function FollowButton({ analysis }: ActionProps): ReactElement {
  const { t } = useTranslation("tracking");
  const { query, saving, removing } = useFollowOf(analysis.id, useShowError());
  const [open, setOpen] = useState(false);
  const saved = removing.isPending ? null : query.data?.follow;
  const followed = (saving.isPending ? saving.variables.body : saved)?.predictedLabel ?? null;

  function save(predictedLabel: Outcome): void {
    setOpen(false);
    saving.mutate({ body: { analysisId: analysis.id, predictedLabel } });
  }

  function remove(id: string): void {
    setOpen(false);
    removing.mutate({ params: { id } });
  }

  return (
    <>
      <FeatureButton
        feature="tracking"
        variant={followed ? "tinted" : "solid"}
        icon={followed ? BookmarkCheck : BookmarkPlus}
        label={t(followed ? "actions.following" : "actions.follow")}
        onPress={() => setOpen(true)}
      />
      <FollowSheet
        open={open}
        analysis={analysis}
        followed={followed}
        onSave={save}
        onRemove={saved ? () => remove(saved.id) : undefined}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/** Its outcome is read from the analysis, which is the one that refreshes during play. */
function ClosedFollow({ analysis }: ActionProps): ReactElement | null {
  const { t } = useTranslation("tracking");
  const matchup = useMatchup(analysis.event);
  const follow = useFollowOf(analysis.id, useShowError()).query.data?.follow;
  if (!follow) return null;

  const { predictedLabel } = follow;
  const outcome = isStillOn(analysis)
    ? "pending"
    : judgeFollow(predictedLabel, analysis.result ?? null);
  return (
    <ListGroup>
      <ListRow
        icon={BookmarkCheck}
        title={outcomeName(matchup, predictedLabel, t)}
        subtitle={t("actions.yourFollow")}
        trailing={<FollowStatus outcome={outcome} />}
      />
    </ListGroup>
  );
}

function isStillOn({ event }: Analysis): boolean {
  return event.status === "scheduled" || event.status === "live";
}

export function AnalysisActions({ analysis }: ActionProps): ReactElement {
  const { t } = useTranslation("tracking");
  const { id, status, startsAt } = analysis.event;
  const mayFollow = isBeforeStart({ status, startsAt: new Date(startsAt) }, useNow());
  return (
    <>
      {!mayFollow && <ClosedFollow analysis={analysis} />}
      {isStillOn(analysis) && (
        <Row flexWrap="wrap" gap="md">
          {mayFollow && <FollowButton key={id} analysis={analysis} />}
          <FeatureButton
            feature="alerts"
            variant="secondary"
            icon={Bell}
            label={t("actions.alertMe")}
            onPress={() => router.push({ pathname: "/alerts", params: { event: id } })}
          />
        </Row>
      )}
    </>
  );
}
