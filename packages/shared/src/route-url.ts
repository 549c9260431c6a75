import type { Route } from "./route";

export interface UrlParts {
  params?: object;
  query?: object;
}

/** The path and query string of one call. */
export function routeUrl(route: Route, { params = {}, query = {} }: UrlParts): string {
  let path = route.path;
  for (const [name, value] of Object.entries(params)) {
    path = path.replace(`{${name}}`, encodeURIComponent(String(value)));
  }

  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length === 0 ? path : `${path}?${pairs.join("&")}`;
}
