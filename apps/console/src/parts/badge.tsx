import type { LucideIcon } from "lucide-react";
import type { ReactElement } from "react";

export type Tone = "neutral" | "accent" | "warning" | "danger";

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  solid?: boolean;
}

export function Badge({ label, tone = "neutral", icon: Icon, solid }: BadgeProps): ReactElement {
  return (
    <span className="badge" data-tone={tone} data-solid={solid}>
      {Icon && <Icon size={12} />}
      {label}
    </span>
  );
}
