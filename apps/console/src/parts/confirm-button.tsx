import { useState, type ComponentProps, type ReactElement } from "react";

import { Button } from "./button";
import { Dialog } from "./dialog";

interface ConfirmButtonProps extends ComponentProps<typeof Button> {
  label: string;
  question: string;
  onConfirm(): void;
}

/** Asks first. Its children say what will happen. */
export function ConfirmButton({
  label,
  question,
  onConfirm,
  children,
  ...button
}: ConfirmButtonProps): ReactElement {
  const [isAsking, setAsking] = useState(false);

  function confirm(): void {
    setAsking(false);
    onConfirm();
  }

  return (
    <>
      <Button {...button} onClick={() => setAsking(true)}>
        {label}
      </Button>
      {isAsking && (
        <Dialog title={question} onClose={() => setAsking(false)}>
          <p className="muted">{children}</p>
          <div className="actions">
            <Button onClick={() => setAsking(false)}>Go back</Button>
            <Button variant="solid" tone="danger" onClick={confirm}>
              {label}
            </Button>
          </div>
        </Dialog>
      )}
    </>
  );
}
