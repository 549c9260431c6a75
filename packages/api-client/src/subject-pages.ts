import {
  competitionRoutes,
  participantRoutes,
  type MatchList,
} from "@brierly/shared/routes/subject-pages";
import type { Subject } from "@brierly/shared/schemas/subject";

import {
  useApiPages,
  useApiQuery,
  type ApiPages,
  type ApiQuery,
  type PagesOptions,
  type QueryOptions,
} from "./hooks";

const MATCHES_A_PAGE = 30;

type MatchListRoute = typeof competitionRoutes.events | typeof participantRoutes.events;

export function useParticipant(
  id: string,
  options?: QueryOptions<typeof participantRoutes.read>,
): ApiQuery<typeof participantRoutes.read> {
  return useApiQuery(participantRoutes.read, { params: { id } }, { keepOffline: true, ...options });
}

/** `day` picks a season other than the current one. */
export function useCompetition(
  id: string,
  day?: string,
  options?: QueryOptions<typeof competitionRoutes.read>,
): ApiQuery<typeof competitionRoutes.read> {
  const input = { params: { id }, query: { day } };
  return useApiQuery(competitionRoutes.read, input, { keepOffline: true, ...options });
}

export function useMatchList(
  { id, kind }: Subject,
  list: MatchList,
  options?: PagesOptions<MatchListRoute>,
): ApiPages<MatchListRoute> {
  const route = kind === "competition" ? competitionRoutes.events : participantRoutes.events;
  const input = { params: { id }, query: { list, limit: MATCHES_A_PAGE } };
  return useApiPages(route, input, { keepOffline: true, ...options });
}
