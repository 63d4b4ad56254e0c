import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import type { IconName } from "@/components/Icon";
import { LargeAmount } from "@/components/LargeAmount";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { TransferDetails } from "@/components/transfers/TransferDetails";
import { type Transfer, useTransfer } from "@/lib/transfers/useTransfer";
import type { Tone } from "@/styles/theme";

const STATUS_APPEARANCES: Record<Transfer["status"], { tone: Tone; icon: IconName }> = {
  draft: { tone: "textMuted", icon: "create-outline" },
  pending_approval: { tone: "warning", icon: "hourglass-outline" },
  queued: { tone: "info", icon: "time-outline" },
  sent: { tone: "positive", icon: "checkmark" },
  rejected: { tone: "negative", icon: "close" },
  failed: { tone: "negative", icon: "arrow-undo-outline" },
  cancelled: { tone: "textMuted", icon: "close" },
  expired: { tone: "textMuted", icon: "time-outline" },
};

export function TransferReceiptScreen({ navigation, route }: ScreenProps<"TransferReceipt">) {
  const { t } = useTranslation();
  const query = useTransfer(route.params.transferId);
  return (
    <Screen
      queries={[query]}
      footer={<Button label={t("common.done")} onPress={navigation.goBack} />}
    >
      <QueryView query={query}>
        {(transfer) => (
          <>
            <ResultHeader
              title={t(`transfers.headlines.${transfer.status}`)}
              {...STATUS_APPEARANCES[transfer.status]}
            >
              <LargeAmount amount={transfer.amount} currency={transfer.currency} />
              <Badge
                tone={STATUS_APPEARANCES[transfer.status].tone}
                label={`${t(`transfers.types.${transfer.type}`)} · ${t(`transfers.statuses.${transfer.status}`)}`}
              />
            </ResultHeader>
            <TransferDetails transfer={transfer} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
