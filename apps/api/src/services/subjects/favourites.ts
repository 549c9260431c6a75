import { ApiError } from "@brierly/shared/errors";
import { limits } from "@brierly/shared/limits";
import type { ParsedInput } from "@brierly/shared/route";
import type { favouriteRoutes } from "@brierly/shared/routes/favourites";
import type { SportEvent } from "@brierly/shared/schemas/event";
import type { Subject } from "@brierly/shared/schemas/subject";

import type { Storage } from "../../dependencies";
import {
  deleteFavourite,
  insertFavourite,
  listFavouriteEvents,
  listFavouriteIds,
} from "../../repositories/favourites";
import { lockMember } from "../../repositories/members";
import { findSubjects } from "../../repositories/subjects";
import { dayWindow, describeEvents } from "../events/events";
import { signedOut, type Member } from "../members/sessions";
import { requireSubject } from "./subject";

export async function readFavourites({ db }: Storage, member: Member): Promise<Subject[]> {
  return findSubjects(db, await listFavouriteIds(db, member.id));
}

export function addFavourite({ db, clock }: Storage, member: Member, id: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    // The lock keeps taps that arrive together within the limit.
    if (!(await lockMember(transaction, member.id))) throw signedOut();
    const subject = await requireSubject(transaction, id);
    const held = await listFavouriteIds(transaction, member.id);
    if (held.includes(subject.id)) return;
    if (held.length >= limits.favourites) {
      throw new ApiError("conflict", `You can have at most ${limits.favourites} favourites.`);
    }
    await insertFavourite(transaction, member.id, subject, clock.now());
  });
}

export function removeFavourite({ db }: Storage, member: Member, id: string): Promise<void> {
  return deleteFavourite(db, member.id, id);
}

export async function readFavouriteEvents(
  storage: Storage,
  member: Member,
  query: ParsedInput<typeof favouriteRoutes.events>["query"],
): Promise<SportEvent[]> {
  const window = dayWindow(query, member, storage.clock.now());
  return describeEvents(storage, member, await listFavouriteEvents(storage.db, member.id, window));
}
