import { useApiQuery } from "@brierly/api-client/hooks";
import { staffRoutes } from "@brierly/shared/routes/staff";
import { lazy, Suspense, type ReactElement } from "react";
import { Redirect, Route, Switch } from "wouter";

import { AuditPage } from "../audit/audit-page";
import { Loading } from "../parts/states";
import { TicketsPage } from "../tickets/tickets-page";
import { Sidebar } from "./sidebar";
import { SignIn } from "./sign-in";

const DataPage = lazy(() => import("../data/data-page"));

export function Console(): ReactElement {
  const session = useApiQuery(staffRoutes.session, {});
  if (!session.data) return session.isFetched ? <SignIn /> : <Loading />;

  const { staff } = session.data;
  const isOperator = staff.role === "operator";
  return (
    <div className="console">
      <Sidebar staff={staff} />
      <Suspense fallback={<Loading />}>
        <Switch>
          <Route path="/tickets/:id?">{({ id }) => <TicketsPage ticketId={id} />}</Route>
          {isOperator && (
            <Route path="/data" nest>
              <DataPage />
            </Route>
          )}
          {isOperator && <Route path="/audit" component={AuditPage} />}
          <Redirect to="/tickets" replace />
        </Switch>
      </Suspense>
    </div>
  );
}
