import { getData } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import { useApi, useDevice } from "@/lib/services";

const MAX_FILE_BYTE_COUNT = 2 * 1024 * 1024;

/** Picks a payment file and uploads it as a draft, whose id goes to `onUploaded`. */
export function useFileUpload(onUploaded: (draftId: string) => void) {
  const api = useApi();
  const { documentPicker } = useDevice();
  const primeQuery = usePrimeQuery();

  async function uploadFile(accountId: string) {
    const document = await documentPicker.pickDocument();
    if (!document) return;
    try {
      // The upload reads the whole file into memory, so a large one must not get that far.
      if (document.content.size > MAX_FILE_BYTE_COUNT) {
        throw new ApiError({ title: "", detail: "", status: 422, errorCode: "file_too_large" });
      }
      const form = new FormData();
      form.append("accountId", accountId);
      form.append("fileName", document.name);
      form.append("file", document.content);
      // The generated type describes a file as a string.
      const draft = await getData(api.POST("/bulk-payments/drafts", { body: form as never }));
      primeQuery("/bulk-payments/{id}", { path: { id: draft.id } }, draft);
      onUploaded(draft.id);
    } finally {
      document.discard();
    }
  }

  return useAction(uploadFile, { changesData: false });
}
