import type { NameDecision, NameQuestion } from "@brierly/shared/schemas/upload";
import { joinDetails } from "@brierly/shared/text";
import { Check, GitMerge } from "lucide-react";
import { useState, type ReactElement } from "react";

import { Button } from "../../parts/button";
import { Titled } from "../../parts/card";
import { NamePicker, type PickedName } from "../../parts/name-picker";

interface UnmatchedNameProps {
  question: NameQuestion;
  decision: NameDecision | undefined;
  onDecide(decision: NameDecision): void;
}

export function UnmatchedName({ question, decision, onDecide }: UnmatchedNameProps): ReactElement {
  const { row, evidence, ...suggested } = question;
  const { sportId, kind, name } = suggested;
  const [target, setTarget] = useState<PickedName | null>({ name: suggested.sameAs ?? name });
  const isNew = decision?.sameAs === null;
  const isMerged = decision !== undefined && !isNew;

  function mergeWith(picked: PickedName | null): void {
    if (picked) onDecide({ ...suggested, sameAs: picked.id ?? picked.name });
  }

  function pick(picked: PickedName | null): void {
    setTarget(picked);
    if (isMerged) mergeWith(picked);
  }

  return (
    <li className="unmatched" aria-label={name}>
      <Titled title={name} detail={joinDetails(`Row ${row}`, evidence)} />
      <NamePicker label="May be" search={{ sportId, kind }} value={target} onChange={pick} />
      <Button
        aria-pressed={isNew}
        variant={isNew ? "solid" : "secondary"}
        icon={isNew ? Check : undefined}
        onClick={() => onDecide({ ...suggested, sameAs: null })}
      >
        New {kind}
      </Button>
      <Button
        aria-pressed={isMerged}
        variant={isMerged ? "solid" : "tinted"}
        icon={isMerged ? Check : GitMerge}
        disabled={!target}
        onClick={() => mergeWith(target)}
      >
        Merge
      </Button>
    </li>
  );
}
