import type { ScreenDefinition } from "@/app/navigation/definitions";
import type { SavingOrderRequest, SavingPlan } from "@/lib/saving/useSavingOrders";
import type { Currency } from "@/utils/money";

export type SavingRoutes = {
  SavingOrders: undefined;
  SavingOrderForm: { currency?: Currency } | undefined;
  SavingOrderReview: { request: SavingOrderRequest; currency: Currency; plan: SavingPlan };
  /** `isNew` shows the success header and a Done button after the order is created. */
  SavingOrder: { orderId: string; isNew?: boolean };
  SavingOrderEdit: { orderId: string };
};

export const savingScreens: ScreenDefinition[] = [
  {
    name: "SavingOrders",
    access: "signedIn",
    title: "saving.title",
    hasLargeTitle: true,
    getComponent: () => require("./SavingOrdersScreen").SavingOrdersScreen,
  },
  {
    name: "SavingOrderForm",
    access: "signedIn",
    title: "saving.create",
    getComponent: () => require("./SavingOrderFormScreen").SavingOrderFormScreen,
  },
  {
    name: "SavingOrderReview",
    access: "signedIn",
    title: "saving.review.title",
    getComponent: () => require("./SavingOrderReviewScreen").SavingOrderReviewScreen,
  },
  {
    name: "SavingOrder",
    access: "signedIn",
    title: "saving.title",
    getComponent: () => require("./SavingOrderScreen").SavingOrderScreen,
  },
  {
    name: "SavingOrderEdit",
    access: "signedIn",
    title: "saving.edit.title",
    getComponent: () => require("./SavingOrderEditScreen").SavingOrderEditScreen,
  },
];
