import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner, ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card, ListCard } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { ListRow } from "@/components/ListRow";
import { ProgressBar } from "@/components/ProgressBar";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { LoadError } from "@/components/accounts/LoadError";
import { StatementFiles } from "@/components/accounts/StatementFiles";
import { StatementFilterSheet } from "@/components/accounts/StatementFilterSheet";
import { getAccountName } from "@/lib/accounts/names";
import type { ExportProgress } from "@/lib/accounts/statementDocument";
import { buildStatementQuery, DEFAULT_FILTER } from "@/lib/accounts/statementFilter";
import { useAccount } from "@/lib/accounts/useAccount";
import { useStatementExport } from "@/lib/accounts/useStatementExport";
import { hasErrorCode } from "@/lib/api/errors";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useFormat } from "@/lib/i18n/useFormat";
import { useIsOffline } from "@/lib/network";

export function StatementExportScreen({ route: { params } }: ScreenProps<"StatementExport">) {
  const { t } = useTranslation();
  const { formatBalance, formatDate, formatNumber } = useFormat();
  const isOffline = useIsOffline();
  const accountQuery = useAccount(params.accountId);
  const account = accountQuery.data;
  const [filter, setFilter] = useState(params.filter ?? DEFAULT_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const query = buildStatementQuery(filter);
  const path = { id: params.accountId };
  const summary = useApiQuery("/accounts/{id}/statement-summary", { path, query });
  const statementExport = useStatementExport(filter);
  const isTooLong = hasErrorCode(summary.error, "statement_too_long");
  const disabled = isOffline || isTooLong || !summary.data;
  const openFilter = () => setIsFilterOpen(true);

  const buttons = account && (
    <>
      <ErrorBanner error={statementExport.error} />
      <Button
        icon="document-text-outline"
        label={t("accounts.export.pdf")}
        disabled={disabled}
        onPress={() => statementExport.run(account)}
      />
    </>
  );
  const footer = statementExport.isRunning ? (
    <ProgressCard progress={statementExport.progress} />
  ) : (
    buttons
  );
  return (
    <Screen queries={[summary]} footer={footer}>
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title={`${formatDate(query.from)} – ${formatDate(query.to)}`}
          subtitle={
            query.kind ? t(`accounts.kinds.${query.kind}`) : t("accounts.statement.allKinds")
          }
          disabled={statementExport.isRunning}
          onPress={openFilter}
        />
      </ListCard>
      {isTooLong ? (
        <Banner
          tone="warning"
          message={getErrorMessage(summary.error)}
          action={{ label: t("accounts.statement.changePeriod"), onPress: openFilter }}
        />
      ) : (
        <QueryView query={summary}>
          {({ openingBalance, closingBalance, lineCount }) =>
            !account ? (
              <LoadError query={accountQuery} />
            ) : (
              <DetailList
                details={[
                  { label: t("common.account"), value: getAccountName(account, t) },
                  { label: t("accounts.export.search"), value: query.searchText },
                  { label: t("accounts.export.lineCount"), value: formatNumber(`${lineCount}`, 0) },
                  {
                    label: t("accounts.export.openingBalance"),
                    value: formatBalance(openingBalance, account.currency),
                  },
                  {
                    label: t("accounts.export.closingBalance"),
                    value: formatBalance(closingBalance, account.currency),
                  },
                ]}
              />
            )
          }
        </QueryView>
      )}
      {account && <StatementFiles account={account} filter={filter} />}
      <StatementFilterSheet
        isOpen={isFilterOpen}
        filter={filter}
        onChange={setFilter}
        onClose={() => setIsFilterOpen(false)}
      />
    </Screen>
  );
}

function ProgressCard({ progress }: { progress: ExportProgress | null }) {
  const { t } = useTranslation();
  const ratio = progress?.lineCount ? progress.loadedCount / progress.lineCount : 0;
  return (
    <Card>
      <Row spread>
        <Text variant="label">{t("accounts.export.preparing")}</Text>
        {progress && (
          <Text variant="caption" color="textMuted" tabular>
            {t("accounts.export.progress", { ...progress })}
          </Text>
        )}
      </Row>
      <ProgressBar ratio={ratio} label={t("accounts.export.preparing")} />
    </Card>
  );
}
