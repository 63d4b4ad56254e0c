import { Hono } from "hono";

import type { Schemas, User } from "@/lib/api/types";

import { respondWith, respondWithNothing, respondWithPage } from "./responses";
import { type BankState, buildChallenge } from "./state";

type Notification = Schemas["NotificationResponse"];

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: "notification",
    title: "Hesabınıza para geldi",
    body: "Ayşe Yıldız, ₺50,00 gönderdi.",
    target: "account",
    targetId: "try-account",
    createdAt: "2026-01-05T09:00:00Z",
    isRead: false,
    ...overrides,
  };
}

export function createProfileRoutes(state: BankState) {
  function updateUser(values: Partial<User>) {
    state.user = { ...state.user, ...values };
    return respondWith<User>(state.user);
  }

  const respondWithChallenge = () => respondWith<Schemas["ChallengeResponse"]>(buildChallenge());
  let contactDetails: Schemas["ContactDetailsResponse"] = { address: null, email: null };

  return new Hono()
    .get("/profile/contact", () => respondWith<typeof contactDetails>(contactDetails))
    .post("/profile/contact/challenge", respondWithChallenge)
    .put("/profile/contact", async ({ req }) => {
      const { address, email = null } = await req.json<Schemas["ContactDetails"]>();
      contactDetails = { address, email };
      return respondWith<typeof contactDetails>(contactDetails);
    })
    .post("/profile/phone/challenge", respondWithChallenge)
    .post("/profile/phone/verification", respondWithChallenge)
    .put("/profile/phone", () => updateUser({ maskedPhone: "0544 ··· ·· 77" }))
    .post("/profile/access/closure", respondWithNothing)
    .patch("/profile", async ({ req }) => updateUser(await req.json()))
    .post("/profile/photo", () => updateUser({ photoUrl: "/profile/photo?version=1" }))
    .delete("/profile/photo", () => updateUser({ photoUrl: null }))
    .get("/notifications", () => respondWithPage<Notification>([]))
    .get("/notifications/unread", () =>
      respondWith<Schemas["UnreadNotificationsResponse"]>({ unreadCount: 0, newestItems: [] }),
    )
    .post("/notifications/read", respondWithNothing)
    .post("/notifications/:id/read", ({ req }) =>
      respondWith<Notification>(buildNotification({ id: req.param("id"), isRead: true })),
    )
    .put("/notifications/device", respondWithNothing);
}
