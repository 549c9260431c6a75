import { X } from "lucide-react";
import type { ReactElement, ReactNode } from "react";

import { IconButton } from "./button";

interface DialogProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

function open(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** Open for as long as it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  return (
    <dialog ref={open} className="card" aria-label={title} onClose={onClose}>
      <div className="padded stack">
        <header className="row spread">
          <h2>{title}</h2>
          <IconButton icon={X} label="Close" onClick={onClose} />
        </header>
        {children}
      </div>
    </dialog>
  );
}
