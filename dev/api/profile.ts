import { Hono } from "hono";

import type { Schemas, User } from "@/lib/api/types";

import { respondWith, respondWithNothing, respondWithPage } from "./responses";
import type { BankState } from "./state";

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

  return new Hono()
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
