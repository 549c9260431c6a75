import { alertRoutes } from "@brierly/shared/routes/alerts";
import type { AlertRule } from "@brierly/shared/schemas/alert-rule";
import { useQueryClient } from "@tanstack/react-query";

import { useApiMutation, useApiQuery, type ApiQuery } from "./hooks";
import { answerKey } from "./keys";

interface AlertRules {
  query: ApiQuery<typeof alertRoutes.read>;
  /** A change shows while it is being saved, and goes back if saving fails. */
  rules: AlertRule[];
  save: (rules: AlertRule[]) => void;
}

/** `eventId` is listed among the events whether or not it is watched. */
export function useAlertRules(
  eventId: string | undefined,
  onError: (error: Error) => void,
): AlertRules {
  const queryClient = useQueryClient();
  const input = { query: { eventId } };
  // A save replaces every rule, so it must start from what another device may have saved.
  const query = useApiQuery(alertRoutes.read, input, { keepOffline: true, staleTime: 0 });
  const { mutate, isPending, variables } = useApiMutation(alertRoutes.save, {
    onError,
    scope: { id: "alert rules" },
    onSuccess({ rules }) {
      queryClient.setQueryData(
        answerKey(alertRoutes.read, input),
        (read) => read && { ...read, rules },
      );
    },
  });

  const shown = isPending ? alertRoutes.save.body.parse(variables.body) : query.data;
  return { query, rules: shown?.rules ?? [], save: (rules) => mutate({ body: { rules } }) };
}
