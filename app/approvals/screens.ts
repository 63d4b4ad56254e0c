import type { ScreenDefinition } from "@/app/navigation/definitions";
import type { Schemas } from "@/lib/api/types";
import type { ApprovalDecision } from "@/lib/approvals/queries";

export type ApprovalsRoutes = {
  ApprovalDetail: { approvalId: string };
  ApprovalReject: { approvalIds: string[] };
  ApprovalCode: { approvalIds: string[]; decision: ApprovalDecision; reason?: string };
  /** `problems` holds, by approval id, why the decision did not apply. */
  ApprovalResults: {
    approvalIds: string[];
    decision: ApprovalDecision;
    problems: Record<string, Schemas["Problem"]>;
  };
};

export const approvalsScreens: ScreenDefinition[] = [
  {
    name: "ApprovalsTab",
    access: "tab",
    getComponent: () => require("./ApprovalsScreen").ApprovalsScreen,
  },
  {
    name: "ApprovalDetail",
    access: "signedIn",
    title: "approvals.detail.title",
    getComponent: () => require("./ApprovalDetailScreen").ApprovalDetailScreen,
  },
  {
    name: "ApprovalReject",
    access: "signedIn",
    title: "approvals.rejection.title",
    getComponent: () => require("./ApprovalRejectScreen").ApprovalRejectScreen,
  },
  {
    name: "ApprovalCode",
    access: "signedIn",
    title: "auth.otp.title",
    getComponent: () => require("./ApprovalCodeScreen").ApprovalCodeScreen,
  },
  {
    name: "ApprovalResults",
    access: "signedIn",
    title: "approvals.results.title",
    getComponent: () => require("./ApprovalResultsScreen").ApprovalResultsScreen,
  },
];
