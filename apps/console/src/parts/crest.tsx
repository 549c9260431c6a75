import { crestColorOf, initialsOf } from "@brierly/shared/design/crests";
import type { ReactElement } from "react";

export function Crest({ name }: { name: string }): ReactElement {
  return (
    <span aria-hidden className="crest" style={{ background: crestColorOf(name) }}>
      {initialsOf(name)}
    </span>
  );
}
