import { useEffect, useState } from "react";

import { type Api, getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/services";
import { validatePhone } from "@/utils/phone";

import type { UserSubmission } from "./useUserSubmission";

const DEBOUNCE_MILLISECONDS = 400;

export type UserPreview = Schemas["UserPreviewResponse"];
export type WaitingPayment = Schemas["WaitingPaymentResponse"];

export function fetchUserPreview(api: Api, submission: UserSubmission): Promise<UserPreview> {
  return getData(api.POST("/company/users/preview", { body: buildPreviewRequest(submission) }));
}

/** Previews the effects of saving `submission`. Keeps the last response while the next loads. */
export function useUserPreview(submission: UserSubmission): UserPreview | undefined {
  const api = useApi();
  const [preview, setPreview] = useState<UserPreview>();
  const json = JSON.stringify(buildPreviewRequest(submission));

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const request = api.POST("/company/users/preview", { body: JSON.parse(json) });
      // The error is ignored here, because submitting requests the preview again and reports it.
      const response = await getData(request).catch(() => undefined);
      if (isCurrent) setPreview(response);
    }, DEBOUNCE_MILLISECONDS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [api, json]);

  return preview;
}

function buildPreviewRequest({ userId, body }: UserSubmission): Schemas["UserPreviewRequest"] {
  const { role, permissions, canViewSalaries } = body;
  if (userId === undefined) return { role, permissions, canViewSalaries, isActive: true };
  const { isActive, confirmsIdentity } = body;
  const phone = validatePhone(body.phone) ? body.phone : undefined;
  return { userId, role, permissions, canViewSalaries, isActive, confirmsIdentity, phone };
}
