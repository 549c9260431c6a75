import type { ReactElement } from "react";

import logo from "../logo.svg";
import { Badge } from "../parts/badge";

export function Brand(): ReactElement {
  return (
    <div className="brand">
      <img src={logo} alt="" width={24} height={24} />
      Brierly
      <Badge label="Staff" />
    </div>
  );
}
