import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner } from "@/components/Banner";
import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { SwitchRow } from "@/components/SwitchRow";
import type { StatementFilter } from "@/lib/accounts/statementFilter";
import type { AccountDetail } from "@/lib/accounts/useAccount";
import { useStatementFile } from "@/lib/accounts/useStatementFile";
import { useIsOffline } from "@/lib/network";

const FORMATS = [
  { format: "xlsx", icon: "grid-outline", hint: "tableHint" },
  { format: "csv", icon: "list-outline", hint: "csvHint" },
  { format: "mt940", icon: "calculator-outline", hint: "mt940Hint" },
] as const;

interface StatementFilesProps {
  account: AccountDetail;
  filter: StatementFilter;
}

/** Lists the file formats that the server builds. Unlike the PDF, they have no line limit. */
export function StatementFiles({ account, filter }: StatementFilesProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [hasAllAccounts, setHasAllAccounts] = useState(false);
  const download = useStatementFile(filter);
  return (
    <>
      {download.isRunning && (
        <Banner icon="time-outline" message={t("accounts.export.preparing")} />
      )}
      <ErrorBanner error={download.error} />
      <ListCard title={t("accounts.export.files")}>
        <SwitchRow
          title={t("accounts.export.allAccounts")}
          isOn={hasAllAccounts}
          onChange={setHasAllAccounts}
        />
        {FORMATS.map(({ format, icon, hint }) => (
          <ListRow
            key={format}
            icon={icon}
            title={t(`accounts.export.${format}`)}
            subtitle={t(`accounts.export.${hint}`)}
            disabled={isOffline || download.isRunning}
            onPress={() => download.run(format, hasAllAccounts ? undefined : account)}
          />
        ))}
      </ListCard>
    </>
  );
}
