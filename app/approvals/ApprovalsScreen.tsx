import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/SegmentedControl";
import { ApprovalHistory } from "@/components/approvals/ApprovalHistory";
import { PendingApprovals } from "@/components/approvals/PendingApprovals";
import { usePendingApprovalCount } from "@/lib/approvals/queries";

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState<"pending" | "history">("pending");
  const pendingCount = usePendingApprovalCount();
  const countSuffix = pendingCount ? ` (${pendingCount})` : "";

  const viewSwitch = (
    <SegmentedControl
      value={view}
      onChange={setView}
      options={[
        { value: "pending", label: t("approvals.views.pending") + countSuffix },
        { value: "history", label: t("approvals.views.history") },
      ]}
    />
  );
  return view === "pending" ? (
    <PendingApprovals viewSwitch={viewSwitch} onShowHistory={() => setView("history")} />
  ) : (
    <ApprovalHistory viewSwitch={viewSwitch} />
  );
}
