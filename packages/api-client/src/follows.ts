import { followRoutes, type FollowStage } from "@brierly/shared/routes/follows";
import type { Follow } from "@brierly/shared/schemas/follow";
import { useQueryClient } from "@tanstack/react-query";

import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiMutation,
  type ApiPages,
  type ApiQuery,
  type PagesOptions,
} from "./hooks";
import { answerKey } from "./keys";

const PAGE_ROWS = 50;

interface FollowOfAnalysis {
  query: ApiQuery<typeof followRoutes.ofAnalysis>;
  saving: ApiMutation<typeof followRoutes.save>;
  removing: ApiMutation<typeof followRoutes.remove>;
}

export function useFollows(
  stage: FollowStage,
  options?: PagesOptions<typeof followRoutes.list>,
): ApiPages<typeof followRoutes.list> {
  const query = { stage, limit: PAGE_ROWS };
  return useApiPages(followRoutes.list, { query }, { keepOffline: true, staleTime: 0, ...options });
}

export function useFollowOf(analysisId: string, onError: (error: Error) => void): FollowOfAnalysis {
  const queryClient = useQueryClient();
  const input = { params: { id: analysisId } };
  const shared = { onError, scope: { id: `follow ${analysisId}` } };

  function store(follow: Follow | null): void {
    queryClient.setQueryData(answerKey(followRoutes.ofAnalysis, input), { follow });
  }

  return {
    query: useApiQuery(followRoutes.ofAnalysis, input, { keepOffline: true }),
    saving: useApiMutation(followRoutes.save, {
      ...shared,
      onSuccess: ({ follow }) => store(follow),
    }),
    removing: useApiMutation(followRoutes.remove, { ...shared, onSuccess: () => store(null) }),
  };
}
