import type { Dependencies } from "../dependencies";
import type { Endpoint } from "../http/endpoint";
import { analysisEndpoints } from "./analyses";
import { authEndpoints } from "./auth";
import { eventEndpoints } from "./events";
import { meEndpoints } from "./me";

export function productEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    ...authEndpoints(dependencies),
    ...meEndpoints(dependencies),
    ...eventEndpoints(dependencies),
    ...analysisEndpoints(dependencies),
  ];
}
