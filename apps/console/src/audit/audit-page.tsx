import { useApiPages } from "@brierly/api-client/hooks";
import { staffRoutes } from "@brierly/shared/routes/staff";
import type { AuditAction, AuditEntry } from "@brierly/shared/schemas/staff";
import { format } from "date-fns";
import type { ReactElement } from "react";

import { Page } from "../parts/page";
import { Loaded, ShowMore } from "../parts/states";
import { Table } from "../parts/table";

const actionNames: Record<AuditAction, string> = {
  "staff.add": "Added an account",
  "staff.disable": "Disabled an account",
  "staff.enable": "Enabled an account",
  "staff.role": "Changed a role",
  "staff.password": "Changed a password",
  "session.open": "Signed in",
  "session.close": "Signed out",
  "ticket.read": "Read a ticket",
  "ticket.search": "Searched for a ticket",
  "ticket.reply": "Answered a ticket",
  "ticket.close": "Closed a ticket",
  "ticket.reopen": "Reopened a ticket",
  "file.upload": "Uploaded a file",
  "file.check": "Had a file checked again",
  "file.start": "Started an import",
  "file.import": "Imported a file",
  "file.discard": "Put a file away",
  "team.merge": "Merged two teams",
  "event.add": "Added a fixture",
  "event.edit": "Changed an event",
  "injury.report": "Reported on an injury",
  "competition.edit": "Changed a competition",
  "competition.deduct": "Set a deduction",
  "job.retry": "Retried a job",
};

function EntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  return (
    <tr>
      <td className="muted unbroken">{format(entry.createdAt, "d MMM yyyy, HH:mm:ss")}</td>
      <td>{entry.staffName ?? <span className="muted">Command line</span>}</td>
      <td>{actionNames[entry.action]}</td>
      <td className="muted">{entry.detail}</td>
    </tr>
  );
}

export function AuditPage(): ReactElement {
  const log = useApiPages(staffRoutes.audit, { query: { limit: 100 } });
  return (
    <Page title="Audit log" beside="Every staff action, newest first">
      <div className="card padded stack">
        <Loaded query={log}>
          {({ pages }) => (
            <Table label="Audit log" columns={["When", "Who", "Action", "Detail"]}>
              {pages
                .flatMap((page) => page.entries)
                .map((entry) => (
                  <EntryRow key={entry.id} entry={entry} />
                ))}
            </Table>
          )}
        </Loaded>
        <ShowMore query={log} />
      </div>
    </Page>
  );
}
