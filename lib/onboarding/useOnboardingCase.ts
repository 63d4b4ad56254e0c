import { getData } from "@/lib/api/client";
import type { OtpProof, Schemas } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";
import { useServices } from "@/lib/services";

export type OnboardingCase = Schemas["OnboardingCaseResponse"];
export type IdCardSide = Schemas["IdCardSide"];

const POLL_INTERVAL_MILLISECONDS = 3000;

/** A loaded case and the applicant's actions on it. */
export interface Onboarding {
  case: OnboardingCase;
  query: Query<OnboardingCase>;
  saveIdImage: (side: IdCardSide, imageBase64: string) => Promise<void>;
  saveDetails: (details: Schemas["ApplicantDetails"]) => Promise<void>;
  requestPhoneCode: () => Promise<Schemas["ChallengeResponse"]>;
  verifyPhone: (proof: OtpProof) => Promise<void>;
  bookCall: (startsAt: string) => Promise<void>;
  joinQueue: () => Promise<void>;
  cancelCall: () => Promise<void>;
  openCall: () => Promise<void>;
  enableNotifications: () => Promise<void>;
  withdraw: () => Promise<void>;
  /** Removes the stored token, so that another case can start. The server keeps this case. */
  clearToken: () => Promise<void>;
}

export function useOnboardingCase(token: string, clearToken: () => Promise<void>) {
  const { api, apiUrl, device } = useServices();
  const params = { header: { "X-Case-Token": token } };
  const query = useApiQuery("/onboarding/case", params, {
    refreshInterval: (current) =>
      current?.status === "video_pending" ? POLL_INTERVAL_MILLISECONDS : 0,
  });

  async function changeCase(request: Promise<{ data?: OnboardingCase }>) {
    try {
      await query.mutate(await getData(request), { revalidate: false });
    } catch (error) {
      // The response may have been lost, or an agent may have changed the case's step.
      void query.refresh();
      throw error;
    }
  }

  const onboarding: Onboarding | undefined = query.data && {
    case: query.data,
    query,
    saveIdImage: (side, imageBase64) =>
      changeCase(
        api.PUT("/onboarding/case/id-images/{side}", {
          params: { ...params, path: { side } },
          body: { imageBase64 },
        }),
      ),
    saveDetails: (body) => changeCase(api.PUT("/onboarding/case/details", { params, body })),
    requestPhoneCode: () => getData(api.POST("/onboarding/case/phone/challenge", { params })),
    verifyPhone: (body) => changeCase(api.POST("/onboarding/case/phone", { params, body })),
    bookCall: (startsAt) =>
      changeCase(api.PUT("/onboarding/case/booking", { params, body: { startsAt } })),
    joinQueue: () => changeCase(api.POST("/onboarding/case/queue", { params })),
    cancelCall: () => changeCase(api.DELETE("/onboarding/case/booking", { params })),
    async openCall() {
      const link = await getData(api.POST("/onboarding/case/call-link", { params }));
      await device.webBrowser.openPage(apiUrl + link.url);
    },
    async enableNotifications() {
      const body = await device.notifications.requestPushDevice();
      if (body) await api.PUT("/onboarding/case/device", { params, body });
    },
    async withdraw() {
      await api.DELETE("/onboarding/case", { params });
      await clearToken();
    },
    clearToken,
  };
  return { query, onboarding };
}
