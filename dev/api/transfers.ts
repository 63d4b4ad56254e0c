import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";
import type { Transfer } from "@/lib/transfers/useTransfer";

import { respondWith, respondWithProblem } from "./responses";
import { buildChallenge, OTP_CODE } from "./state";

export function buildTransfer(overrides: Partial<Transfer> = {}): Transfer {
  return {
    id: "transfer",
    reference: "270201-7K3M9QX2TB",
    fromAccountId: "try-account",
    fromIban: "TR090999000000104827300001",
    fromName: "Elif Yıldız",
    toIban: "TR060006200000471006298814",
    toName: "Mehmet Işık",
    toBankName: "Türkiye Garanti Bankası",
    amount: "200.00",
    fee: "8.37",
    total: "208.37",
    currency: "TRY",
    type: "fast",
    purpose: "personal",
    description: "",
    status: "draft",
    executionDate: "2027-02-01",
    makerId: "user",
    approverId: null,
    rejectReason: null,
    createdAt: "2027-02-01T07:00:00Z",
    sentAt: null,
    willBeQueued: false,
    easyAddress: null,
    isOwnAccount: false,
    canCancel: false,
    makerName: "Elif Yıldız",
    approverName: null,
    willNeedApproval: false,
    ...overrides,
  };
}

export function createTransfersRoutes() {
  let transfer = buildTransfer();
  return new Hono()
    .post("/transfers/preview", () =>
      respondWith<Schemas["TransferPreviewResponse"]>({
        type: "fast",
        availableTypes: ["fast", "eft"],
        fee: "8.37",
        executionDate: "2027-02-01",
        isQueued: false,
        shortfall: null,
        willNeedApproval: false,
      }),
    )
    .post("/transfers/drafts", () => respondWith<Transfer>((transfer = buildTransfer())))
    .post("/transfers/drafts/:id/challenge", () =>
      respondWith<Schemas["ChallengeResponse"]>(buildChallenge()),
    )
    .post("/transfers", async ({ req }) => {
      const { otpCode } = await req.json<Schemas["TransferSubmitRequest"]>();
      if (otpCode !== OTP_CODE) return respondWithProblem(422, "otp_invalid", { attemptsLeft: 2 });
      transfer = { ...transfer, status: "sent", sentAt: transfer.createdAt };
      return respondWith<Transfer>(transfer);
    })
    .get("/transfers/:id", () => respondWith<Transfer>(transfer));
}
