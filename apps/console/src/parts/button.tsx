import { LoaderCircle, type LucideIcon } from "lucide-react";
import type { ComponentProps, ReactElement } from "react";

import type { Tone } from "./badge";

interface ButtonProps extends ComponentProps<"button"> {
  variant?: "secondary" | "solid" | "tinted" | "plain";
  tone?: Tone;
  icon?: LucideIcon;
  busy?: boolean;
}

export function Button({
  variant = "secondary",
  tone = "accent",
  icon: Icon,
  busy,
  disabled,
  children,
  ...button
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className="button"
      data-variant={variant}
      data-tone={tone}
      disabled={disabled || busy}
      {...button}
    >
      {busy ? <LoaderCircle size={18} className="spinning" /> : Icon && <Icon size={18} />}
      {children}
    </button>
  );
}

export function IconButton({ label, ...button }: ButtonProps & { label: string }): ReactElement {
  return (
    <Button
      variant="plain"
      className="button square"
      aria-label={label}
      title={label}
      {...button}
    />
  );
}
