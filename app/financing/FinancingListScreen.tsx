import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Badge } from "@/components/Badge";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { MoneyButton } from "@/components/MoneyButton";
import { STATUS_APPEARANCES } from "@/components/financing/appearances";
import { PRODUCT_TILES } from "@/components/loans/appearances";
import { useApplications } from "@/lib/financing/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { getProductName } from "@/lib/loans/names";
import { useCapability } from "@/lib/policies/capabilities";

export function FinancingListScreen({ navigation }: ScreenProps<"FinancingList">) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const query = useApplications();
  const canApply = useCapability("apply_for_financing");
  return (
    <ListScreen
      query={query}
      getKey={(application) => application.id}
      renderItem={(application) => (
        <ListRow
          {...PRODUCT_TILES[application.product]}
          title={getProductName(application, t)}
          subtitle={formatDate(application.createdAt)}
          value={formatMoney(application.amount, "TRY")}
          valueCaption={
            application.requestedDocumentKind ? (
              <Badge tone="warning" label={t("financing.documents.needed")} />
            ) : (
              <Badge
                tone={STATUS_APPEARANCES[application.status].tone}
                label={t(`financing.statuses.${application.status}`)}
              />
            )
          }
          onPress={() => navigation.navigate("FinancingDetail", { financingId: application.id })}
        />
      )}
      empty={
        <EmptyState
          icon="document-text-outline"
          title={t("financing.list.emptyTitle")}
          message={t("financing.list.emptyMessage")}
          action={{
            label: t("financing.list.calculate"),
            onPress: () => navigation.navigate("Calculators", { tab: "financing" }),
          }}
        />
      }
      footer={
        canApply && (
          <MoneyButton
            label={t("financing.list.apply")}
            onPress={() => navigation.navigate("FinancingForm")}
          />
        )
      }
    />
  );
}
