import { useApiMutation } from "@brierly/api-client/hooks";
import { staffHealthRoutes, type FailedJob } from "@brierly/shared/routes/staff-health";
import { counted, joinDetails } from "@brierly/shared/text";
import { RotateCcw } from "lucide-react";
import type { ReactElement } from "react";

import { formatMoment } from "../../lib/time";
import { Button } from "../../parts/button";
import { Card, Titled } from "../../parts/card";
import { Failure } from "../../parts/notice";

function JobRow({ job }: { job: FailedJob }): ReactElement {
  const retry = useApiMutation(staffHealthRoutes.retryJob);
  const outlook = job.nextTryAt ? `Next try ${formatMoment(job.nextTryAt)}` : "Given up";
  return (
    <li>
      <div className="grow">
        <Titled
          title={`${job.name} #${job.id}`}
          detail={joinDetails(counted(job.attempts, "attempt"), outlook)}
        />
        <p className="caption danger">{job.error}</p>
        <Failure error={retry.error} />
      </div>
      <Button
        icon={RotateCcw}
        busy={retry.isPending}
        onClick={() => retry.mutate({ params: { id: job.id } })}
      >
        Retry
      </Button>
    </li>
  );
}

export function FailedJobs({ jobs }: { jobs: FailedJob[] }): ReactElement {
  return (
    <Card title="Failed jobs">
      {jobs.length === 0 && <p className="muted">No background job has failed.</p>}
      <ul className="rows">
        {jobs.map((job) => (
          <JobRow key={job.id} job={job} />
        ))}
      </ul>
    </Card>
  );
}
