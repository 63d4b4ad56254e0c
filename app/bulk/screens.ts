import type { ScreenDefinition } from "@/app/navigation/definitions";

export type BulkRoutes = {
  BulkPayments: undefined;
  BulkPaymentDetail: { bulkPaymentId: string };
  BulkColumns: undefined;
  BulkRow: { bulkPaymentId: string; number: number };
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
    name: "BulkColumns",
    access: "signedIn",
    title: "bulk.columns.title",
    getComponent: () => require("./BulkColumnsScreen").BulkColumnsScreen,
  },
  {
    name: "BulkRow",
    access: "signedIn",
    title: "bulk.row.title",
    getComponent: () => require("./BulkRowScreen").BulkRowScreen,
  },
  {
    name: "BulkPaymentCode",
    access: "signedIn",
    title: "auth.otp.title",
    getComponent: () => require("./BulkPaymentCodeScreen").BulkPaymentCodeScreen,
  },
];
