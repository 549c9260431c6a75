import { hasErrorCode } from "@brierly/shared/errors";
import type { FixtureEntry } from "@brierly/shared/schemas/data-edits";
import type { ReactElement } from "react";

import { Button } from "../parts/button";
import { Failure } from "../parts/notice";

type Named = FixtureEntry["home"];

export function insistOnNew(named: Named): Named {
  return "id" in named ? named : { ...named, isNew: true };
}

interface LookalikeFailureProps {
  error: Error | null;
  names: (Named | undefined)[];
  onInsist(): void;
}

/** The server refuses a new name that looks like a known one, until the operator says that it differs. */
export function LookalikeFailure({ error, names, onInsist }: LookalikeFailureProps): ReactElement {
  const mayInsist =
    hasErrorCode(error, "conflict") && names.some((named) => named && !("id" in named));
  return (
    <Failure error={error} action={mayInsist && <Button onClick={onInsist}>Add as new</Button>} />
  );
}
