import type { ScreenDefinition } from "@/app/navigation/definitions";

export type ApprovalsRoutes = {
  ApprovalDetail: { approvalId: string };
};

export const approvalsScreens: ScreenDefinition[] = [];
