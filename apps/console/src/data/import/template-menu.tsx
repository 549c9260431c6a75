import { routeUrl } from "@brierly/shared/route-url";
import { uploadRoutes } from "@brierly/shared/routes/staff-uploads";
import { Download } from "lucide-react";
import { useState, type ReactElement } from "react";

import { Button } from "../../parts/button";
import { Titled } from "../../parts/card";
import { Dialog } from "../../parts/dialog";

const templates = [
  { kind: "events", title: "Results and fixtures", detail: "One row for each match" },
  {
    kind: "player-stats",
    title: "Player statistics",
    detail: "One row for each player in a match",
  },
  { kind: "injuries", title: "Injuries", detail: "One row for each report" },
];

export function TemplateMenu(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button icon={Download} onClick={() => setOpen(true)}>
        Download CSV template
      </Button>
      {isOpen && (
        <Dialog title="CSV templates" onClose={() => setOpen(false)}>
          <div className="rows">
            {templates.map(({ kind, title, detail }) => (
              <a
                key={kind}
                className="choice"
                download
                href={routeUrl(uploadRoutes.template, { params: { kind } })}
              >
                <Titled title={title} detail={detail} />
                <Download size={18} />
              </a>
            ))}
          </div>
        </Dialog>
      )}
    </>
  );
}
