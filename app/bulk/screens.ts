import type { ScreenDefinition } from "@/app/navigation/definitions";

export type BulkRoutes = {
  BulkPayments: undefined;
  BulkPaymentDetail: { bulkPaymentId: string };
  BulkPaymentCode: { bulkPaymentId: string };
};

export const bulkScreens: ScreenDefinition[] = [
  {
    name: "BulkPayments",
    access: "signedIn",
    title: "common.menu.bulk",
    hasLargeTitle: true,
    getComponent: () => require("./BulkPaymentsScreen").BulkPaymentsScreen,
  },
  {
    name: "BulkPaymentDetail",
    access: "signedIn",
    title: "bulk.title",
    getComponent: () => require("./BulkPaymentDetailScreen").BulkPaymentDetailScreen,
  },
  {
    name: "BulkPaymentCode",
    access: "signedIn",
    title: "auth.otp.title",
    getComponent: () => require("./BulkPaymentCodeScreen").BulkPaymentCodeScreen,
  },
];
