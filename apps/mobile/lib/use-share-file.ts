import { UnreachableError } from "@brierly/api-client/api";
import { ApiError } from "@brierly/shared/errors";
import { showToast } from "@brierly/ui/toast";
import { useMutation } from "@tanstack/react-query";

import { useShowError } from "./errors";
import { useServices, type FileSharing } from "./services/services";

type FileToShare = Parameters<FileSharing["share"]>[0];

/** Fetches a file and opens the share sheet. `failure` is shown when the device cannot share it. */
export function useShareFile(
  fetchFile: () => Promise<FileToShare>,
  failure: string,
): { share: () => void; isSharing: boolean } {
  const { sharing } = useServices();
  const showError = useShowError();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => sharing.share(await fetchFile()),
    onError(error) {
      if (error instanceof ApiError || error instanceof UnreachableError) showError(error);
      else showToast(failure, "error");
    },
  });

  function share(): void {
    if (!isPending) mutate();
  }

  return { share, isSharing: isPending };
}
