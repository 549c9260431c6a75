import { useApiMutation } from "@brierly/api-client/hooks";
import { uploadRoutes } from "@brierly/shared/routes/staff-uploads";
import type { UploadedFile } from "@brierly/shared/schemas/upload";
import { counted, joinDetails } from "@brierly/shared/text";
import { FileSpreadsheet } from "lucide-react";
import type { ReactElement } from "react";

import { Button } from "../../parts/button";
import { Titled } from "../../parts/card";
import { Failure } from "../../parts/notice";
import { Progress } from "../../parts/states";
import { FilePreview } from "./file-preview";
import { ReportSummary } from "./report-summary";

const leavingLabels: Partial<Record<UploadedFile["status"], string>> = {
  importing: "Stop",
  imported: "Done",
};

function describeFile({ preview, status }: UploadedFile): string {
  const rows = preview ? preview.goodRows + preview.badRows : 0;
  return joinDetails(
    rows > 0 && counted(rows, "row"),
    status === "imported" ? "Imported" : "Not imported yet",
  );
}

function FileState({ upload }: { upload: UploadedFile }): ReactElement {
  const { status, progress, preview, report } = upload;
  if (report) return <ReportSummary tone="accent" lead="Imported" report={report} />;
  if (status === "previewed" && preview) return <FilePreview upload={upload} preview={preview} />;
  return <Progress label={status === "importing" ? "Importing" : "Checking"} share={progress} />;
}

export function FileCard({ upload }: { upload: UploadedFile }): ReactElement {
  const discard = useApiMutation(uploadRoutes.discard);
  return (
    <section className="card padded stack" aria-label={upload.name}>
      <header className="file row">
        <FileSpreadsheet size={22} />
        <Titled title={upload.name} detail={describeFile(upload)} />
        <Button
          busy={discard.isPending}
          onClick={() =>
            discard.mutate({ params: { id: upload.id }, query: { seenAs: upload.status } })
          }
        >
          {leavingLabels[upload.status] ?? "Discard"}
        </Button>
      </header>
      <Failure error={discard.error} />
      <FileState upload={upload} />
    </section>
  );
}
