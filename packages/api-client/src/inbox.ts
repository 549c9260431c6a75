import { inboxRoutes } from "@brierly/shared/routes/inbox";
import type { Message } from "@brierly/shared/schemas/message";
import { useQueryClient, type QueryClient } from "@tanstack/react-query";

import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiPages,
  type QueryOptions,
} from "./hooks";
import { answerKey, featureKey, pagesKey } from "./keys";

type Undo = () => void;

interface ReadMarks {
  markRead: (id: number) => void;
  markAllRead: (upToId: number) => void;
}

const listInput = { query: { limit: 50 } };
const listKey = pagesKey(inboxRoutes.list, listInput);
const unreadKey = answerKey(inboxRoutes.unread, {});

export function useInbox(): ApiPages<typeof inboxRoutes.list> {
  return useApiPages(inboxRoutes.list, listInput, { keepOffline: true, staleTime: 0 });
}

export function useUnreadCount(options?: QueryOptions<typeof inboxRoutes.unread>): number {
  const tuning = { keepOffline: true, staleTime: 0, ...options };
  return useApiQuery(inboxRoutes.unread, {}, tuning).data?.unread ?? 0;
}

async function showAsRead(
  queryClient: QueryClient,
  isMeant: (message: Message) => boolean,
  unreadAfter: (unread: number) => number,
): Promise<Undo> {
  await queryClient.cancelQueries({ queryKey: featureKey(inboxRoutes.list) });
  const list = queryClient.getQueryData(listKey);
  const count = queryClient.getQueryData(unreadKey);
  const marked = (message: Message): Message =>
    isMeant(message) ? { ...message, read: true } : message;

  if (count) queryClient.setQueryData(unreadKey, { unread: unreadAfter(count.unread) });
  if (list) {
    const pages = list.pages.map((page) => ({ ...page, messages: page.messages.map(marked) }));
    queryClient.setQueryData(listKey, { ...list, pages });
  }
  return () => {
    queryClient.setQueryData(listKey, list);
    queryClient.setQueryData(unreadKey, count);
  };
}

/** Messages show as read at once, and go back if the server does not take it. */
export function useReadMarks(onError?: (error: Error) => void): ReadMarks {
  const queryClient = useQueryClient();

  function goBack(error: Error, _input: unknown, undo: Undo | undefined): void {
    undo?.();
    onError?.(error);
  }

  const one = useApiMutation(inboxRoutes.markRead, {
    onMutate: ({ params }) =>
      showAsRead(
        queryClient,
        ({ id }) => id === params.id,
        (unread) => Math.max(0, unread - 1),
      ),
    onError: goBack,
  });
  const all = useApiMutation(inboxRoutes.markAllRead, {
    onMutate: ({ body }) =>
      showAsRead(
        queryClient,
        ({ id }) => id <= body.upToId,
        () => 0,
      ),
    onError: goBack,
  });
  return {
    markRead: (id) => one.mutate({ params: { id } }),
    markAllRead: (upToId) => all.mutate({ body: { upToId } }),
  };
}
