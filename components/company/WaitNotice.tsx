import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { formatApprovers } from "@/lib/company/changes";

/** Shows who has to approve a change, and the `reason` if given. */
export function WaitNotice({
  approverNames,
  reason,
}: {
  approverNames: string[];
  reason?: string;
}) {
  const { t } = useTranslation();
  const notice = t("company.changes.willWait", { names: formatApprovers(approverNames, t) });
  return (
    <Banner tone="warning" icon="hourglass-outline" message={[reason, notice].join(" ").trim()} />
  );
}
