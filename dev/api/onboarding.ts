import { Hono } from "hono";

import type { OtpProof, Schemas } from "@/lib/api/types";

import { respondWith, respondWithNothing, respondWithProblem } from "./responses";
import { buildChallenge, OTP_CODE } from "./state";

type OnboardingCase = Schemas["OnboardingCaseResponse"];

export const CASE_TOKEN = "case-token";

export function buildOnboardingCase(fields: Partial<OnboardingCase> = {}): OnboardingCase {
  return {
    id: "case",
    purpose: "new_customer",
    status: "draft",
    step: "id_front",
    idImages: [],
    nationalId: null,
    name: null,
    birthDate: null,
    idCardSerial: null,
    phone: null,
    address: null,
    bookedAt: null,
    queuePosition: null,
    hasMissedCall: false,
    hasPasswordSmsFailed: false,
    rejectionReason: null,
    customerNo: null,
    tempPasswordIssuedAt: null,
    tempPasswordExpiresAt: null,
    ...fields,
  };
}

export function buildAvailability(): Schemas["OnboardingAvailabilityResponse"] {
  return {
    openingHour: 8,
    closingHour: 22,
    isOpen: true,
    waitingCount: 2,
    retentionDays: 30,
    slots: [
      { startsAt: "2040-02-01T07:00:00Z", isAvailable: false },
      { startsAt: "2040-02-01T07:30:00Z", isAvailable: true },
      { startsAt: "2040-02-02T11:00:00Z", isAvailable: true },
    ],
  };
}

export function createOnboardingRoutes() {
  let current = buildOnboardingCase();

  function changeCase(fields: Partial<OnboardingCase>) {
    current = { ...current, ...fields };
    return respondWith<OnboardingCase>(current);
  }

  const scheduleCall = (fields: Partial<OnboardingCase>) =>
    changeCase({ status: "video_pending", bookedAt: null, queuePosition: null, ...fields });

  return new Hono()
    .basePath("/onboarding")
    .get("/availability", () =>
      respondWith<Schemas["OnboardingAvailabilityResponse"]>(buildAvailability()),
    )
    .post("/", () =>
      respondWith<Schemas["OnboardingStartResponse"]>({ caseToken: CASE_TOKEN, case: current }),
    )
    .get("/case", ({ req }) =>
      req.header("X-Case-Token") === CASE_TOKEN
        ? respondWith<OnboardingCase>(current)
        : respondWithProblem(404, "not_found"),
    )
    .delete("/case", respondWithNothing)
    .put("/case/id-images/front", () => changeCase({ step: "id_back" }))
    .put("/case/id-images/back", () => changeCase({ step: "details" }))
    .put("/case/details", async ({ req }) =>
      changeCase({ ...(await req.json<Schemas["ApplicantDetails"]>()), step: "phone" }),
    )
    .post("/case/phone/challenge", () =>
      respondWith<Schemas["ChallengeResponse"]>(buildChallenge()),
    )
    .post("/case/phone", async ({ req }) =>
      (await req.json<OtpProof>()).otpCode === OTP_CODE
        ? scheduleCall({ step: "schedule" })
        : respondWithProblem(422, "otp_invalid", { attemptsLeft: 2 }),
    )
    .put("/case/booking", async ({ req }) => {
      const { startsAt } = await req.json<Schemas["CallBookingRequest"]>();
      return scheduleCall({ step: "booked", bookedAt: startsAt });
    })
    .post("/case/queue", () => scheduleCall({ step: "queued", queuePosition: 3 }))
    .delete("/case/booking", () => scheduleCall({ step: "schedule" }))
    .put("/case/device", respondWithNothing)
    .post("/case/call-link", () =>
      respondWith<Schemas["CallLinkResponse"]>({
        url: "/onboarding/call#link-token",
        expiresAt: buildChallenge().expiresAt,
      }),
    );
}
