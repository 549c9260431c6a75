import type { Origin } from "@brierly/shared/records/source";
import { validate as isUuid } from "uuid";

import { refuse } from "../refusal";
import { nameKey, type Namespace } from "./entity";

/** The operator's word on a name. */
export interface Decision extends Namespace {
  origin: Origin;
  name: string;
  /** The name or id of what it means; null when it is different from everything known. */
  sameAs: string | null;
  /** Limits the decision to one source's use of the name. */
  source?: string;
}

type Speaker = Namespace & { source?: string };

function keyOf(speaker: Speaker, name: string): string {
  return `${speaker.source ?? ""} ${nameKey(speaker, name)}`;
}

export class Decisions {
  private readonly byKey: Map<string, Decision>;

  constructor(readonly all: readonly Decision[]) {
    this.byKey = new Map(all.map((decision) => [keyOf(decision, decision.name), decision]));
  }

  on(speaker: Speaker, name: string): Decision | undefined {
    if (this.byKey.size === 0) return undefined;
    const { sportId, kind } = speaker;
    return this.byKey.get(keyOf(speaker, name)) ?? this.byKey.get(keyOf({ sportId, kind }, name));
  }

  targetIds(): string[] {
    return this.all.flatMap(({ sameAs }) => (sameAs && isUuid(sameAs) ? sameAs : []));
  }

  /** The name or id that a name stands for in the end, if it stands for another. */
  meaningOf(speaker: Speaker, name: string): string | undefined {
    const followed = new Set<Decision>();
    let meaning: string | undefined;
    let decision = this.on(speaker, name);
    while (decision?.sameAs) {
      if (followed.has(decision)) {
        refuse(decision.origin, `the aliases of "${decision.name}" run in a circle`);
      }
      followed.add(decision);
      meaning = decision.sameAs;
      const next = this.on(speaker, meaning);
      decision = next === decision ? undefined : next;
    }
    return meaning;
  }
}
