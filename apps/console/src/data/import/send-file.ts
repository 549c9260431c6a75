import { UnreachableError } from "@brierly/api-client/api";
import { ApiError } from "@brierly/shared/errors";
import { routeUrl } from "@brierly/shared/route-url";
import { uploadRoutes } from "@brierly/shared/routes/staff-uploads";
import { requireAllowedSize } from "@brierly/shared/rules/uploads";
import { errorAnswerSchema } from "@brierly/shared/schemas/error";
import { CONSOLE_HEADER } from "@brierly/shared/schemas/staff";

function failureOf(request: XMLHttpRequest): Error {
  const refusal = errorAnswerSchema.safeParse(request.response).data?.error;
  return refusal
    ? new ApiError(refusal.code, refusal.message)
    : new UnreachableError("The file did not reach the server.");
}

/** Uses XMLHttpRequest because fetch cannot tell how much has been sent. */
export function sendFile(file: File, onProgress: (share: number) => void): Promise<void> {
  return new Promise((resolve, reject) => {
    requireAllowedSize(file.size);
    const request = new XMLHttpRequest();
    request.responseType = "json";
    request.upload.addEventListener("progress", ({ loaded }) => onProgress(loaded / file.size));
    request.addEventListener("loadend", () =>
      request.status === 200 ? resolve() : reject(failureOf(request)),
    );
    request.open("POST", routeUrl(uploadRoutes.send, { query: { name: file.name } }));
    request.setRequestHeader(CONSOLE_HEADER, "1");
    request.send(file);
  });
}
