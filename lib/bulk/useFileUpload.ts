import { StackActions, useNavigation } from "@react-navigation/native";
import { create } from "zustand";

import { type Api, getData } from "@/lib/api/client";
import { ApiError, hasErrorCode } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import type { PickedDocument } from "@/lib/device/documentPicker";
import { useApi, useDevice } from "@/lib/services";

import type { BulkPayment } from "./queries";

const MAX_FILE_BYTE_COUNT = 2 * 1024 * 1024;

export type ColumnField = Schemas["ColumnField"];
export type FileLayout = Schemas["FileLayoutResponse"];
export type ColumnIndexes = Partial<Record<ColumnField, number>>;

interface UploadTarget {
  accountId: string;
  /** The options of the draft that the file replaces. */
  options?: Schemas["BulkOptionsRequest"];
}

export interface PickedFile extends UploadTarget {
  document: PickedDocument;
}

/** Holds the file whose columns are being picked. BulkColumnsScreen discards it on unmount. */
export const useColumnPicking = create<{ file?: PickedFile; layout?: FileLayout }>(() => ({}));

export function endColumnPicking(): void {
  useColumnPicking.getState().file?.document.discard();
  useColumnPicking.setState({}, true);
}

/** Returns a draft's account and options, for uploading a file that replaces the draft. */
export function getUploadTarget({ accountId, isPayroll, paymentDate }: BulkPayment): UploadTarget {
  return { accountId, options: { isPayroll, paymentDate } };
}

export function fetchLayout(api: Api, file: PickedFile, sheetName?: string): Promise<FileLayout> {
  return getData(api.POST("/bulk-payments/layouts", { body: buildForm(file, { sheetName }) }));
}

/** Returns the function that uploads a file as a draft, and resolves to the draft's id. */
export function useDraftUpload() {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  return async (file: PickedFile, fields: { sheetName?: string; columns?: string } = {}) => {
    const body = buildForm(file, { ...fields, fileName: file.document.name });
    let draft = await getData(api.POST("/bulk-payments/drafts", { body }));
    const params = { path: { id: draft.id } };
    if (file.options) {
      draft = await getData(api.PUT("/bulk-payments/{id}/options", { params, body: file.options }));
    }
    primeQuery("/bulk-payments/{id}", params, draft);
    return draft.id;
  };
}

/** Picks and uploads a file. Opens its preview, or the column picker if columns are ambiguous. */
export function useFileUpload(transition: "push" | "replace") {
  const api = useApi();
  const navigation = useNavigation();
  const { documentPicker } = useDevice();
  const uploadDraft = useDraftUpload();

  async function openPreview(file: PickedFile): Promise<boolean> {
    try {
      const bulkPaymentId = await uploadDraft(file);
      navigation.dispatch(StackActions[transition]("BulkPaymentDetail", { bulkPaymentId }));
      return true;
    } catch (error) {
      if (hasErrorCode(error, "file_header_invalid")) return false;
      throw error;
    }
  }

  async function uploadFile(target: UploadTarget, { forceColumnPicker = false } = {}) {
    const document = await documentPicker.pickDocument();
    if (!document) return;
    const file = { ...target, document };
    try {
      // Checks the size first, because the upload reads the whole file into memory.
      if (document.content.size > MAX_FILE_BYTE_COUNT) {
        throw new ApiError({ title: "", detail: "", status: 422, errorCode: "file_too_large" });
      }
      if (!forceColumnPicker && (await openPreview(file))) return;
      useColumnPicking.setState({ file, layout: await fetchLayout(api, file) });
      navigation.dispatch(StackActions[transition]("BulkColumns"));
    } finally {
      if (useColumnPicking.getState().file !== file) document.discard();
    }
  }

  return useAction(uploadFile, { changesData: false });
}

/** The generated type describes a file as a string, so the form is cast. */
function buildForm(file: PickedFile, fields: Record<string, string | undefined>): never {
  const form = new FormData();
  for (const [name, value] of Object.entries({ accountId: file.accountId, ...fields })) {
    if (value !== undefined) form.append(name, value);
  }
  form.append("file", file.document.content);
  return form as never;
}
