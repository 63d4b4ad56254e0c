import { Hono } from "hono";

import type { Schemas } from "@/lib/api/types";
import type { QrSession } from "@/lib/qr/useQrSession";

import { respondWith } from "./responses";

export function buildQrSession(overrides: Partial<QrSession> = {}): QrSession {
  return {
    id: "qr-session",
    reference: "270201-9T2WQ5HB3X",
    kind: "merchant",
    status: "scanned",
    terminalId: "KASA01",
    name: "Bereket Market",
    city: "İstanbul",
    category: "groceries",
    toIban: null,
    acceptsDeposit: false,
    amount: "348.90",
    accountId: null,
    cardId: null,
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 120_000).toISOString(),
    completedAt: null,
    saleReference: null,
    invoiceReference: null,
    isSingleUse: true,
    isAccepted: overrides.status === "completed",
    ...overrides,
  };
}

export function createQrRoutes() {
  let session = buildQrSession();
  const changeSession = (changes: Partial<QrSession>) =>
    respondWith<QrSession>((session = { ...session, ...changes }));
  return new Hono()
    .post("/qr/sessions", () => changeSession(buildQrSession()))
    .get("/qr/sessions/:id", () => respondWith<QrSession>(session))
    .post("/qr/sessions/:id/payment", () =>
      changeSession({ status: "completed", isAccepted: true }),
    )
    .post("/qr/sessions/:id/cash", () => changeSession({ status: "confirmed" }))
    .post("/qr/sessions/:id/cancel", () => changeSession({ status: "cancelled" }))
    .get("/qr/receive-code", ({ req }) =>
      respondWith<Schemas["ReceiveCodeResponse"]>({
        payload: "750210",
        name: "Elif Yıldız",
        iban: "TR090999000000104827300001",
        amount: req.query("amount") ?? null,
      }),
    );
}
