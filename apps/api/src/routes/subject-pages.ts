import { competitionRoutes, participantRoutes } from "@brierly/shared/routes/subject-pages";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { readCompetitionPage } from "../services/subjects/competition-page";
import { readCompetitionMatches, readParticipantMatches } from "../services/subjects/match-lists";
import { readParticipantPage } from "../services/subjects/participant-page";

export function subjectPageEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(participantRoutes.read, ({ member, params }) =>
      readParticipantPage(dependencies, member, params.id),
    ),
    endpoint(participantRoutes.events, ({ member, params, query }) =>
      readParticipantMatches(dependencies, member, params.id, query),
    ),
    endpoint(competitionRoutes.read, ({ member, params, query }) =>
      readCompetitionPage(dependencies, member, params.id, query.day),
    ),
    endpoint(competitionRoutes.events, ({ member, params, query }) =>
      readCompetitionMatches(dependencies, member, params.id, query),
    ),
  ];
}
