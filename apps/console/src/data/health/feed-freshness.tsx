import type { Freshness, ServiceHealth } from "@brierly/shared/routes/staff-health";
import { sports } from "@brierly/shared/sports";
import { joinDetails } from "@brierly/shared/text";
import { Check, Clock, TriangleAlert } from "lucide-react";
import type { ReactElement } from "react";

import { formatSpan, formatTime } from "../../lib/time";
import { Badge, type BadgeProps } from "../../parts/badge";
import { Card, Titled } from "../../parts/card";

const badges: Record<Freshness["state"], BadgeProps> = {
  fresh: { label: "Fresh", tone: "accent", icon: Check },
  delayed: { label: "Delayed", tone: "warning", icon: Clock },
  stale: { label: "Stale", tone: "danger", icon: TriangleAlert },
};

function describeFeed({ sportId, liveEvents, heardAt }: Freshness, checkedAt: string): string {
  const silence = formatSpan(Date.parse(checkedAt) - Date.parse(heardAt));
  return joinDetails(sports[sportId].name, liveEvents > 0 && "Live", `${silence} ago`);
}

export function FeedFreshness({
  health: { freshness, checkedAt },
}: {
  health: ServiceHealth;
}): ReactElement {
  return (
    <Card title="Feed freshness" aside={`Checked ${formatTime(checkedAt)}`}>
      {freshness.length === 0 && (
        <p className="muted">No competition has an event within a week of today.</p>
      )}
      <ul className="rows">
        {freshness.map((feed) => (
          <li key={feed.competitionId}>
            <Titled title={feed.competition} detail={describeFeed(feed, checkedAt)} />
            <Badge {...badges[feed.state]} />
          </li>
        ))}
      </ul>
    </Card>
  );
}
