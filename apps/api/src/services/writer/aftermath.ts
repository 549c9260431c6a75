import { playersIn } from "@brierly/importers/resolution/events/to-match";
import { groupBy } from "@brierly/shared/collections";
import { bounds } from "@brierly/shared/records/bounds";
import type { SportId } from "@brierly/shared/sports";

import { findPooledCompetitions } from "../../repositories/pooled-competitions";
import type {
  ChangeContext,
  EventChange,
  InjuryChange,
  MergeChange,
  PoolChange,
  Reaction,
} from "../changes/change";

/** A day before every match, from which a pool is replayed whole. */
export const FIRST_DAY = `${bounds.firstYear}-01-01`;

type Day = string | null;

function earlier(first: Day | undefined, second: Day): Day {
  return first && (!second || first < second) ? first : second;
}

/** Hands changes to the reactions as they come, and keeps only what is needed at the end. */
export class Aftermath {
  /** Players whose appearances changed, and the earliest day concerned. */
  readonly appearances = { playerIds: new Set<string>(), fromDay: null as Day };
  private readonly competitions = new Map<string, Day>();

  constructor(
    readonly context: ChangeContext,
    private readonly reactions: readonly Reaction[],
  ) {}

  async eventsChanged(changes: EventChange[]): Promise<void> {
    if (changes.length === 0) return;
    for (const change of changes) this.keepTrackOf(change);
    for (const reaction of this.reactions) await reaction.onEvents?.(this.context, changes);
  }

  async injuriesChanged(changes: InjuryChange[]): Promise<void> {
    if (changes.length === 0) return;
    for (const reaction of this.reactions) await reaction.onInjuries?.(this.context, changes);
  }

  async teamsMerged(merge: MergeChange): Promise<void> {
    for (const reaction of this.reactions) await reaction.onMerge?.(this.context, merge);
  }

  reviewInjuriesOf(playerIds: Iterable<string>): void {
    for (const playerId of playerIds) this.appearances.playerIds.add(playerId);
    this.appearances.fromDay = FIRST_DAY;
  }

  /** Marks the pools of these competitions, teams or whole sports as changed from a day. */
  async touch(
    among: { ids?: string[]; teamIds?: string[]; sportIds?: SportId[] },
    fromDay: Day,
  ): Promise<void> {
    const wanted = { ids: [], teamIds: [], sportIds: [], ...among };
    for (const { id } of await findPooledCompetitions(this.context.db, wanted)) {
      this.touchCompetition(id, fromDay);
    }
  }

  /** `absorbed` maps each pool that ended to the one that took it in. */
  async finish(absorbed: Map<string, string>): Promise<void> {
    // A pool bears the id of one of its competitions.
    for (const poolId of absorbed.values()) this.touchCompetition(poolId, FIRST_DAY);
    const wanted = { ids: [...this.competitions.keys()], teamIds: [], sportIds: [] };
    const competitions = await findPooledCompetitions(this.context.db, wanted);
    const absorbedBy = groupBy(absorbed.keys(), (poolId) => absorbed.get(poolId));

    const pools = new Map<string, PoolChange>();
    for (const { id, poolId, sportId } of competitions) {
      const fromDay = earlier(pools.get(poolId)?.fromDay, this.competitions.get(id) ?? null);
      pools.set(poolId, {
        poolId,
        sportId,
        fromDay,
        absorbedPoolIds: absorbedBy.get(poolId) ?? [],
      });
    }
    if (pools.size === 0) return;
    for (const reaction of this.reactions) {
      await reaction.onPools?.(this.context, [...pools.values()]);
    }
  }

  private touchCompetition(id: string, fromDay: Day): void {
    this.competitions.set(id, earlier(this.competitions.get(id), fromDay));
  }

  private keepTrackOf({ kinds, before, after }: EventChange): void {
    for (const state of before ? [before, after] : [after]) {
      if (!kinds.includes("progressed")) {
        this.touchCompetition(state.competitionId, state.status === "finished" ? state.date : null);
      }
      for (const playerId of playersIn(state)) this.appearances.playerIds.add(playerId);
      this.appearances.fromDay = earlier(this.appearances.fromDay, state.date);
    }
  }
}
