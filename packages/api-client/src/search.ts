import { searchRoute } from "@brierly/shared/routes/search";
import { keepPreviousData } from "@tanstack/react-query";

import { useApiQuery, type ApiQuery } from "./hooks";

/** The last results stay on show while the next letter's are on their way. */
export function useSearch(text: string): ApiQuery<typeof searchRoute> {
  return useApiQuery(searchRoute, { query: { q: text } }, { placeholderData: keepPreviousData });
}
