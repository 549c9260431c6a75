import { useApiQuery } from "@brierly/api-client/hooks";
import { uploadRoutes } from "@brierly/shared/routes/staff-uploads";
import type { UploadedFile } from "@brierly/shared/schemas/upload";
import { useMutation } from "@tanstack/react-query";
import { CloudUpload } from "lucide-react";
import { useState, type ChangeEvent, type ReactElement } from "react";

import { Card } from "../../parts/card";
import { Failure } from "../../parts/notice";
import { Loaded, Progress } from "../../parts/states";
import { FileCard } from "./file-card";
import { sendFile } from "./send-file";

const PROGRESS_READ_EVERY_MS = 500;

function isBusy({ status }: UploadedFile): boolean {
  return status === "checking" || status === "importing";
}

/** The file input covers the zone, so the browser itself takes what is dropped on it. */
function DropZone({ onFiles }: { onFiles(files: File[]): void }): ReactElement {
  function take({ target: input }: ChangeEvent<HTMLInputElement>): void {
    onFiles(Array.from(input.files ?? []));
    input.value = "";
  }

  return (
    <div className="drop-zone">
      <input type="file" multiple aria-label="Files to import" onChange={take} />
      <CloudUpload size={26} />
      <div>
        <strong>
          Drop a file here, or <span className="accent">browse</span>
        </strong>
        <p className="caption">CSV, JSON or Parquet, ours or a known publisher’s</p>
      </div>
    </div>
  );
}

export function ImportSection(): ReactElement {
  const [sending, setSending] = useState({ label: "", share: 0 });
  const files = useApiQuery(
    uploadRoutes.list,
    {},
    {
      refetchInterval: ({ state }) =>
        state.data?.uploads.some(isBusy) ? PROGRESS_READ_EVERY_MS : false,
    },
  );

  const send = useMutation({
    async mutationFn(chosen: File[]) {
      const failures: string[] = [];
      for (const file of chosen) {
        const showProgress = (share: number): void =>
          setSending({ label: `Sending ${file.name}`, share });
        await sendFile(file, showProgress).catch(({ message }: Error) =>
          failures.push(`Could not send ${file.name}. ${message}`),
        );
        await files.refetch();
      }
      if (failures.length > 0) throw new Error(failures.join("\n"));
    },
  });

  return (
    <div className="stack">
      <Card title="Import results and fixtures" aside="Nothing is written until you press Import">
        {send.isPending ? <Progress {...sending} /> : <DropZone onFiles={send.mutate} />}
        <Failure error={send.error} />
      </Card>
      <Loaded query={files}>
        {({ uploads }) => uploads.map((upload) => <FileCard key={upload.id} upload={upload} />)}
      </Loaded>
    </div>
  );
}
