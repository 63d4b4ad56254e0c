import type { ScreenDefinition } from "@/app/navigation/definitions";

export type GoldRoutes = {
  GoldOrders: undefined;
  GoldOrderForm: undefined;
  GoldOrderReview: { draftId: string };
  GoldOrderCode: { draftId: string };
  GoldOrderDetail: { goldOrderId: string; isNew?: boolean };
};

export const goldScreens: ScreenDefinition[] = [
  {
    name: "GoldOrders",
    access: "signedIn",
    title: "common.menu.gold",
    hasLargeTitle: true,
    getComponent: () => require("./GoldOrdersScreen").GoldOrdersScreen,
  },
  {
    name: "GoldOrderForm",
    access: "signedIn",
    title: "gold.form.title",
    getComponent: () => require("./GoldOrderFormScreen").GoldOrderFormScreen,
  },
  {
    name: "GoldOrderReview",
    access: "signedIn",
    title: "gold.review.title",
    getComponent: () => require("./GoldOrderReviewScreen").GoldOrderReviewScreen,
  },
  {
    name: "GoldOrderCode",
    access: "signedIn",
    title: "auth.otp.title",
    getComponent: () => require("./GoldOrderCodeScreen").GoldOrderCodeScreen,
  },
  {
    name: "GoldOrderDetail",
    access: "signedIn",
    title: "gold.detail.title",
    getComponent: () => require("./GoldOrderDetailScreen").GoldOrderDetailScreen,
  },
];
