import { useState } from "react";

import { type Api, getData } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import { useAction } from "@/lib/api/useAction";
import type { PickedDocument } from "@/lib/device/documentPicker";
import type { PhotoSource } from "@/lib/device/imagePicker";
import { useDevice } from "@/lib/services";

import type { DocumentKind } from "./queries";

export type AttachmentSource = PhotoSource | "file";

/** A photo's `name` is empty. */
export interface Attachment extends PickedDocument {
  kind: DocumentKind;
}

const MAX_BYTE_COUNT = 5 * 1024 * 1024;

/** Opens the camera or a picker, and passes the result to `onPicked`. */
export function useAttachmentPicker(onPicked: (attachment: Attachment) => Promise<void> | void) {
  const { documentPicker, imagePicker } = useDevice();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickPhoto(source: PhotoSource): Promise<PickedDocument | null> {
    const content = await imagePicker.pickPagePhoto(source);
    setIsCameraDenied(content === "denied");
    // The photo's file is deleted with the session's other temporary files.
    return typeof content === "string" ? null : { name: "", content, discard: () => undefined };
  }

  async function pickAttachment(kind: DocumentKind, source: AttachmentSource) {
    const document = await (source === "file" ? documentPicker.pickDocument() : pickPhoto(source));
    if (!document) return;
    // The size is checked first, because the upload reads the whole file into memory.
    if (document.content.size > MAX_BYTE_COUNT) {
      document.discard();
      const errorCode = "financing_document_too_large";
      throw new ApiError({ title: "", detail: "", status: 422, errorCode });
    }
    await onPicked({ ...document, kind });
  }

  return { ...useAction(pickAttachment, { changesData: false }), isCameraDenied };
}

/**
 * Uploads `attachment`, deletes the picker's temporary copy and returns the updated application.
 */
export function uploadAttachment(api: Api, financingId: string, attachment: Attachment) {
  const form = new FormData();
  form.append("kind", attachment.kind);
  form.append("fileName", attachment.name);
  form.append("file", attachment.content);
  const params = { path: { id: financingId } };
  // The generated type describes a file as a string.
  const request = api.POST("/financing/{id}/documents", { params, body: form as never });
  return getData(request).finally(attachment.discard);
}
