import type { ScreenDefinition } from "@/app/navigation/definitions";

export type ScheduledRoutes = {
  ScheduledTransfers: undefined;
  ScheduleReview: { draftId: string };
  ScheduleCode: { draftId: string };
  /** `isNew` shows it as the result of the flow that created it. */
  ScheduledTransferDetail: { scheduledTransferId: string; isNew?: boolean };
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
];
