import { useApiQuery } from "@brierly/api-client/hooks";
import { staffHealthRoutes } from "@brierly/shared/routes/staff-health";
import type { ReactElement } from "react";
import { Link, Redirect, Route, Switch, useLocation } from "wouter";

import { polled } from "../lib/api";
import { Badge } from "../parts/badge";
import { Notice } from "../parts/notice";
import { Page } from "../parts/page";
import { Loaded } from "../parts/states";
import { CompetitionsSection } from "./competitions/competitions-section";
import { EventsSection } from "./events/events-section";
import { FailedJobs } from "./health/failed-jobs";
import { FeedFreshness } from "./health/feed-freshness";
import { OverdueResults } from "./health/overdue-results";
import { ImportSection } from "./import/import-section";
import { TemplateMenu } from "./import/template-menu";
import { TeamsSection } from "./teams/teams-section";

function SectionLink({
  path,
  label,
  alerts = 0,
}: {
  path: string;
  label: string;
  alerts?: number;
}): ReactElement {
  const [location] = useLocation();
  return (
    <Link href={path} aria-current={location.startsWith(path) ? "page" : undefined}>
      {label}
      {alerts > 0 && <Badge tone="danger" label={String(alerts)} />}
    </Link>
  );
}

export default function DataPage(): ReactElement {
  const health = useApiQuery(staffHealthRoutes.read, {}, polled);
  const alerts = health.data && health.data.overdueEvents.length + health.data.failedJobs.length;

  const sections = (
    <nav className="segments" aria-label="Sections">
      <SectionLink path="/import" label="Import" />
      <SectionLink path="/events" label="Events" />
      <SectionLink path="/teams" label="Teams" />
      <SectionLink path="/competitions" label="Competitions" />
      <SectionLink path="/health" label="Health" alerts={alerts} />
    </nav>
  );
  const freshness = (
    <div className="stack">
      <Loaded query={health}>{(state) => <FeedFreshness health={state} />}</Loaded>
    </div>
  );

  return (
    <Page title="Data" beside={sections} actions={<TemplateMenu />}>
      {health.data?.pushConfigured === false && (
        <Notice tone="warning">
          <strong>No push gateway is configured.</strong> Alerts and replies reach the inbox in the
          app, but no phone is notified.
        </Notice>
      )}
      <div className="columns">
        <Switch>
          <Route path="/import">
            <ImportSection />
            {freshness}
          </Route>
          <Route path="/events/:id?">{({ id }) => <EventsSection eventId={id} />}</Route>
          <Route path="/teams" component={TeamsSection} />
          <Route path="/competitions/:id?">
            {({ id }) => <CompetitionsSection competitionId={id} />}
          </Route>
          <Route path="/health">
            <div className="stack">
              {health.data && <OverdueResults events={health.data.overdueEvents} />}
              {health.data && <FailedJobs jobs={health.data.failedJobs} />}
            </div>
            {freshness}
          </Route>
          <Redirect to="/import" replace />
        </Switch>
      </div>
    </Page>
  );
}
