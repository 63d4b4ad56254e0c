import { useTranslation } from "react-i18next";

import { Timeline, type TimelineStep } from "@/components/Timeline";
import type { Approval } from "@/lib/approvals/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { getDisplayStatus } from "@/lib/transfers/useTransfer";

const OUTCOME_STATES: Record<Approval["status"], TimelineStep["state"]> = {
  pending: "current",
  approved: "done",
  rejected: "failed",
  cancelled: "failed",
  expired: "failed",
};

export function ApprovalTimeline({ approval }: { approval: Approval }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { status, rejectReason, transfer } = approval;
  const time = formatDate(approval.decidedAt ?? approval.expiresAt, "dateTime");
  const missingCount = approval.requiredApprovalCount - approval.signatures.length;
  const outcomeLines = [
    status === "pending" && missingCount > 1 && t("approvals.timeline.needsTwo"),
    status === "pending" ? t("approvals.timeline.deadline", { time }) : time,
    rejectReason && t("approvals.timeline.reason", { reason: rejectReason }),
  ];

  const steps: TimelineStep[] = [
    {
      title: t("approvals.timeline.prepared", { name: approval.makerName }),
      caption: formatDate(approval.createdAt, "dateTime"),
      state: "done",
    },
    ...approval.signatures.map<TimelineStep>(({ name, signedAt }) => ({
      title: t("approvals.timeline.signed", { name }),
      caption: formatDate(signedAt, "dateTime"),
      state: "done",
    })),
    {
      title: t(`approvals.timeline.${status}`, { name: approval.approverName }),
      caption: outcomeLines.filter(Boolean).join("\n"),
      state: OUTCOME_STATES[status],
    },
  ];
  if (status === "approved" && transfer) {
    const transferStatus = getDisplayStatus({ ...transfer, isAccepted: !transfer.isAwaitingCore });
    const waitingState =
      transferStatus === "queued" || transferStatus === "in_progress" ? "current" : "failed";
    steps.push({
      title: t(`transfers.headlines.${transferStatus}`),
      state: transferStatus === "sent" ? "done" : waitingState,
    });
  }
  return <Timeline steps={steps} />;
}
