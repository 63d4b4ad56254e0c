import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { BulkStatusBadge } from "@/components/bulk/BulkStatusBadge";
import { UploadCard } from "@/components/bulk/UploadCard";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { useApiPages } from "@/lib/api/useApiPages";
import { useFormat } from "@/lib/i18n/useFormat";
import { FEATURE_TILES, KIND_TILES } from "@/lib/tiles";

export function BulkPaymentsScreen({ navigation }: ScreenProps<"BulkPayments">) {
  const { t } = useTranslation();
  const { formatDate, formatBalance } = useFormat();
  const accounts = useAccounts();
  const history = useApiPages("/bulk-payments", {});
  const sources = accounts.data?.filter((account) => account.canInitiate) ?? [];
  const openDetail = (bulkPaymentId: string) =>
    navigation.navigate("BulkPaymentDetail", { bulkPaymentId });

  return (
    <ListScreen
      query={history}
      otherQueries={[accounts]}
      header={<UploadCard accounts={sources} />}
      getKey={(item) => item.id}
      getGroupTitle={() => t("bulk.history")}
      renderItem={(item) => (
        <ListRow
          {...(item.isPayroll ? KIND_TILES.payroll : FEATURE_TILES.bulk_payment)}
          title={item.fileName}
          subtitle={`${t("bulk.payments", { count: item.paymentCount })} · ${formatDate(item.paymentDate ?? item.createdAt, "dayMonth")}`}
          value={formatBalance(item.amount, item.currency)}
          valueCaption={<BulkStatusBadge status={item.status} />}
          onPress={() => openDetail(item.id)}
        />
      )}
      empty={
        <EmptyState
          icon="documents-outline"
          title={t("bulk.emptyTitle")}
          message={t("bulk.emptyMessage")}
        />
      }
    />
  );
}
