import { accountRoutes } from "@brierly/shared/routes/account";

import type { Dependencies } from "../dependencies";
import { endpoint, type Endpoint } from "../http/endpoint";
import { deleteAccount, exportAccount } from "../services/members/account";

export function accountEndpoints(dependencies: Dependencies): Endpoint[] {
  return [
    endpoint(accountRoutes.export, ({ member }) => exportAccount(dependencies, member)),
    endpoint(accountRoutes.delete, ({ member }) => deleteAccount(dependencies, member)),
  ];
}
