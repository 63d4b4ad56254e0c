import type { ScreenDefinition } from "@/app/navigation/definitions";

export type BulkRoutes = {
  BulkPayments: undefined;
  BulkPaymentDetail: { bulkPaymentId: string };
};

export const bulkScreens: ScreenDefinition[] = [];
