import { useApiMutation } from "@brierly/api-client/hooks";
import { staffRoutes } from "@brierly/shared/routes/staff";
import type { Staff, StaffRole } from "@brierly/shared/schemas/staff";
import { formatCount } from "@brierly/shared/text";
import { Database, Inbox, KeyRound, LogOut, ScrollText, type LucideIcon } from "lucide-react";
import { useState, type ReactElement } from "react";
import { Link, useLocation } from "wouter";

import { Button, IconButton } from "../parts/button";
import { Titled } from "../parts/card";
import { Crest } from "../parts/crest";
import { Failure } from "../parts/notice";
import { useTicketCounts } from "../tickets/queries";
import { Brand } from "./brand";
import { PasswordDialog } from "./password-dialog";

const roleNames: Record<StaffRole, string> = { agent: "Support agent", operator: "Operator" };

interface PageLinkProps {
  path: string;
  label: string;
  icon: LucideIcon;
  count?: number;
}

function PageLink({ path, label, icon: Icon, count = 0 }: PageLinkProps): ReactElement {
  const [location] = useLocation();
  return (
    <Link href={path} aria-current={location.startsWith(path) ? "page" : undefined}>
      <Icon size={20} />
      <span className="grow">{label}</span>
      {count > 0 && <small>{formatCount(count)}</small>}
    </Link>
  );
}

function PasswordButton(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button variant="plain" icon={KeyRound} onClick={() => setOpen(true)}>
        Password
      </Button>
      {isOpen && <PasswordDialog onClose={() => setOpen(false)} />}
    </>
  );
}

/** Leaves no draft and no member's text behind for the next person at this browser. */
function forgetEverything(): void {
  sessionStorage.clear();
  window.location.assign(import.meta.env.BASE_URL);
}

export function Sidebar({ staff }: { staff: Staff }): ReactElement {
  const counts = useTicketCounts();
  const signOut = useApiMutation(staffRoutes.signOut, {
    refreshes: [],
    onSuccess: forgetEverything,
  });
  return (
    <aside className="sidebar">
      <Brand />
      <nav aria-label="Pages">
        <PageLink path="/tickets" label="Tickets" icon={Inbox} count={counts?.open} />
        {staff.role === "operator" && (
          <>
            <PageLink path="/data" label="Data" icon={Database} />
            <PageLink path="/audit" label="Audit log" icon={ScrollText} />
          </>
        )}
      </nav>
      <Failure error={signOut.error} />
      <PasswordButton />
      <footer className="row">
        <Crest name={staff.name} />
        <Titled title={staff.name} detail={roleNames[staff.role]} />
        <IconButton
          icon={LogOut}
          label="Sign out"
          busy={signOut.isPending}
          onClick={() => signOut.mutate({})}
        />
      </footer>
    </aside>
  );
}
