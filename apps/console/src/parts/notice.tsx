import { capitalise } from "@brierly/shared/text";
import { Check, Info, TriangleAlert, type LucideIcon } from "lucide-react";
import type { ReactElement, ReactNode } from "react";

import type { Tone } from "./badge";

const icons: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Check,
  warning: TriangleAlert,
  danger: TriangleAlert,
};

interface NoticeProps {
  tone?: Tone;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({ tone = "neutral", action, children }: NoticeProps): ReactElement {
  const Icon = icons[tone];
  return (
    <div className="notice" data-tone={tone} role={tone === "danger" ? "alert" : "status"}>
      <Icon size={18} />
      <div className="grow">{children}</div>
      {action}
    </div>
  );
}

export function Failure({
  error,
  action,
}: {
  error: Error | null;
  action?: ReactNode;
}): ReactElement | null {
  return (
    error && (
      <Notice tone="danger" action={action}>
        {capitalise(error.message)}
      </Notice>
    )
  );
}
