import type { ScreenDefinition } from "@/app/navigation/definitions";
import type { Schemas } from "@/lib/api/types";

export type ScheduledRoutes = {
  ScheduledTransfers: undefined;
  ScheduleReview: { draftId: string };
  ScheduleCode: { draftId: string };
  /** `result` shows the success header and a Done button after a creation or a change. */
  ScheduledTransferDetail: { scheduledTransferId: string; result?: "created" | "changed" };
  ScheduleAmount: { scheduledTransferId: string };
  ScheduleChangeCode: { scheduledTransferId: string; change: Schemas["ScheduleChange"] };
};

export const scheduledScreens: ScreenDefinition[] = [
  {
    name: "ScheduledTransfers",
    access: "signedIn",
    title: "scheduled.title",
    hasLargeTitle: true,
    getComponent: () => require("./ScheduledTransfersScreen").ScheduledTransfersScreen,
  },
  {
    name: "ScheduleReview",
    access: "signedIn",
    title: "scheduled.review.title",
    getComponent: () => require("./ScheduleReviewScreen").ScheduleReviewScreen,
  },
  {
    name: "ScheduleCode",
    access: "signedIn",
    title: "auth.otp.title",
    getComponent: () => require("./ScheduleCodeScreen").ScheduleCodeScreen,
  },
  {
    name: "ScheduledTransferDetail",
    access: "signedIn",
    title: "scheduled.detail.title",
    getComponent: () => require("./ScheduledTransferDetailScreen").ScheduledTransferDetailScreen,
  },
  {
    name: "ScheduleAmount",
    access: "signedIn",
    title: "scheduled.change.title",
    getComponent: () => require("./ScheduleAmountScreen").ScheduleAmountScreen,
  },
  {
    name: "ScheduleChangeCode",
    access: "signedIn",
    title: "auth.otp.title",
    getComponent: () => require("./ScheduleChangeCodeScreen").ScheduleChangeCodeScreen,
  },
];
