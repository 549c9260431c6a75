import { useApiMutation } from "@brierly/api-client/hooks";
import { uploadRoutes } from "@brierly/shared/routes/staff-uploads";
import type { ImportChoices, Preview, UploadedFile } from "@brierly/shared/schemas/upload";
import { counted } from "@brierly/shared/text";
import { RotateCcw, Upload } from "lucide-react";
import type { ReactElement } from "react";

import { Button } from "../../parts/button";
import { Failure, Notice } from "../../parts/notice";
import { FileQuestion } from "./file-question";
import { OpenQuestions } from "./open-questions";
import { PreviewRows } from "./preview-rows";
import { ReportSummary } from "./report-summary";

export function FilePreview({
  upload,
  preview,
}: {
  upload: UploadedFile;
  preview: Preview;
}): ReactElement {
  const { goodRows, badRows, asks, refusal, report } = preview;
  const params = { id: upload.id };
  const check = useApiMutation(uploadRoutes.check);
  const start = useApiMutation(uploadRoutes.start);

  function answer(answers: ImportChoices): void {
    check.mutate({ params, body: { ...upload.choices, ...answers } });
  }

  const hasQuestions = preview.names.length + preview.needTimezone.length > 0;
  const startAgain = (
    <Button
      icon={RotateCcw}
      busy={check.isPending}
      onClick={() => check.mutate({ params, body: {} })}
    >
      Start again
    </Button>
  );

  return (
    <>
      {refusal && (
        <Notice tone="danger" action={startAgain}>
          {refusal}
        </Notice>
      )}
      {asks && <FileQuestion key={asks} asks={asks} onAnswer={answer} />}
      {preview.rows.length > 0 && <PreviewRows preview={preview} />}
      {hasQuestions && (
        <OpenQuestions preview={preview} earlier={upload.choices} onAnswer={answer} />
      )}
      {report && <ReportSummary tone="neutral" lead="If you import" report={report} />}
      <Failure error={check.error ?? start.error} />
      {report && (
        <div className="actions">
          <p className="caption">
            {badRows > 0 && `${counted(badRows, "row")} with errors will be left out.`}
          </p>
          {Object.keys(upload.choices).length > 0 && startAgain}
          <Button
            variant="solid"
            icon={Upload}
            disabled={goodRows === 0}
            busy={start.isPending}
            onClick={() => start.mutate({ params })}
          >
            Import {counted(goodRows, "row")}
          </Button>
        </div>
      )}
    </>
  );
}
