import type { ScreenDefinition } from "@/app/navigation/definitions";

export type ParticipationRoutes = {
  ParticipationDetail: { accountId: string };
  ParticipationReview: { draftId: string };
  ParticipationWithdrawal: { accountId: string; participationId: string };
  ParticipationResult: { participationId: string };
};

export const participationScreens: ScreenDefinition[] = [
  {
    name: "ParticipationDetail",
    access: "signedIn",
    title: "participation.title",
    getComponent: () => require("./ParticipationDetailScreen").ParticipationDetailScreen,
  },
  {
    name: "ParticipationReview",
    access: "signedIn",
    title: "accounts.open.reviewTitle",
    getComponent: () => require("./ParticipationReviewScreen").ParticipationReviewScreen,
  },
  {
    name: "ParticipationWithdrawal",
    access: "signedIn",
    title: "participation.withdrawal.title",
    getComponent: () => require("./ParticipationWithdrawalScreen").ParticipationWithdrawalScreen,
  },
  {
    name: "ParticipationResult",
    access: "signedIn",
    title: "participation.title",
    getComponent: () => require("./ParticipationResultScreen").ParticipationResultScreen,
  },
];
