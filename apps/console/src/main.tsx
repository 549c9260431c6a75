import "./lib/zod-without-eval";
import "./styles/index.css";
import { ApiProvider } from "@brierly/api-client/provider";
import { cssVariables } from "@brierly/shared/design/tokens";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { Router } from "wouter";

import { caller, createConsoleQueryClient } from "./lib/api";
import { Console } from "./shell/console";

for (const [name, value] of cssVariables) document.documentElement.style.setProperty(name, value);

createRoot(document.getElementById("root") ?? document.body).render(
  <StrictMode>
    <ApiProvider caller={caller} queryClient={createConsoleQueryClient()}>
      <Router base="/console">
        <Console />
      </Router>
    </ApiProvider>
  </StrictMode>,
);
