import { useMutation } from "@tanstack/react-query";
import { RequestFailure } from "@tsuzuri/api-client";
import { MAX_STATEMENT_BYTES } from "@tsuzuri/shared";
import { useApi, useServices } from "@/context/runtime";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useRefreshLedger } from "@/hooks/useRefreshLedger";
import type { PickedFile } from "@/lib/services";

export function useStatementUpload(accountId: string, subAccountId: string | undefined) {
  const api = useApi();
  const { pickFile } = useServices();
  const showError = useErrorToast();
  const refreshLedger = useRefreshLedger();

  const upload = useMutation({
    mutationFn: async (file: PickedFile) => {
      if (file.byteCount > MAX_STATEMENT_BYTES) {
        file.discard();
        const message = `byteCount ${file.byteCount} exceeds ${MAX_STATEMENT_BYTES}.`;
        throw new RequestFailure(null, { code: "statement_too_large", message });
      }
      const body = await file.readBytes();
      return api.uploadStatement({ params: { id: accountId }, query: { subAccountId }, body });
    },
    onSuccess: () => refreshLedger(),
    // After a timeout the server may still have stored the file.
    onError: () => void refreshLedger(),
  });

  async function chooseFile(): Promise<void> {
    try {
      const file = await pickFile();
      if (file) upload.mutate(file);
    } catch (error) {
      showError(error);
    }
  }

  return { upload, chooseFile };
}
