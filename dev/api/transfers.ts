import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";
import type { Transfer, TransferDetail, TransferInputs } from "@/lib/transfers/useTransfer";

import { respondWith, respondWithPage, respondWithProblem } from "./responses";
import { buildChallenge, OTP_CODE } from "./state";

export const RECIPIENT: Schemas["RecipientResponse"] = {
  iban: "TR060006200000471006298814",
  name: "Mehmet Işık",
  bankName: "Türkiye Garanti Bankası",
  currency: "TRY",
  easyAddress: null,
  isKept: false,
  label: null,
};

export function buildTransfer(overrides: Partial<TransferDetail> = {}): TransferDetail {
  return {
    id: "transfer",
    reference: "270201-7K3M9QX2TB",
    fromAccountId: "try-account",
    fromIban: "TR090999000000104827300001",
    fromName: "Elif Yıldız",
    toIban: RECIPIENT.iban,
    toName: RECIPIENT.name,
    toBankName: RECIPIENT.bankName,
    easyAddress: null,
    isOwnAccount: false,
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
    makerName: null,
    approverId: null,
    approverName: null,
    rejectReason: null,
    createdAt: "2027-02-01T07:00:00Z",
    sentAt: null,
    isAccepted: overrides.status === "sent",
    correctedAt: null,
    qrSessionId: null,
    saleReference: null,
    invoiceReference: null,
    willBeQueued: false,
    willNeedApproval: false,
    canCancel: false,
    ...overrides,
  };
}

export function buildPreview(
  overrides: Partial<Schemas["TransferPreviewResponse"]> = {},
): Schemas["TransferPreviewResponse"] {
  return {
    type: "fast",
    availableTypes: ["fast", "eft"],
    fee: "8.37",
    executionDate: "2027-02-01",
    isQueued: false,
    shortfall: null,
    willNeedApproval: false,
    ...overrides,
  };
}

export function createTransfersRoutes() {
  let transfer = buildTransfer();
  return new Hono()
    .post("/transfers/preview", async ({ req }) => {
      const { type } = await req.json<TransferInputs>();
      return respondWith<Schemas["TransferPreviewResponse"]>(buildPreview(type ? { type } : {}));
    })
    .post("/transfers/drafts", () => respondWith<TransferDetail>((transfer = buildTransfer())))
    .post("/transfers/drafts/:id/challenge", () =>
      respondWith<Schemas["ChallengeResponse"]>(buildChallenge()),
    )
    .post("/transfers", async ({ req }) => {
      const { otpCode } = await req.json<Schemas["TransferSubmitRequest"]>();
      if (otpCode !== OTP_CODE) return respondWithProblem(422, "otp_invalid", { attemptsLeft: 2 });
      transfer = { ...transfer, status: "sent", isAccepted: true, sentAt: transfer.createdAt };
      return respondWith<TransferDetail>(transfer);
    })
    .get("/transfers", () =>
      respondWithPage<Transfer>(transfer.status === "draft" ? [] : [transfer]),
    )
    .get("/transfers/:id", () => respondWith<TransferDetail>(transfer))
    .get("/transfer-limit", () =>
      respondWith<Schemas["TransferLimitResponse"]>({
        limit: "500000.00",
        usedToday: "0.00",
        remaining: "500000.00",
      }),
    )
    .get("/recipients", () => respondWithPage<Schemas["RecipientResponse"]>([RECIPIENT]))
    .post("/recipients/iban-lookup", () =>
      respondWith<Schemas["IbanLookupResponse"]>({
        bankName: RECIPIENT.bankName,
        isOwnBank: false,
        maskedName: null,
      }),
    )
    .post("/recipients/easy-address-lookup", () =>
      respondWith<Schemas["RecipientResponse"]>({
        ...RECIPIENT,
        name: "ME**** IŞ****",
        easyAddress: "5321234567",
      }),
    );
}
