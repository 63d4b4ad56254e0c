import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Skeleton } from "@/components/Skeleton";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAccountLabel } from "@/lib/accounts/useAccountLabel";
import { APPROVAL_KINDS, getKindLabel } from "@/lib/approvals/kinds";
import type { Approval } from "@/lib/approvals/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { createStyles } from "@/styles/theme";
import { size, space } from "@/styles/tokens";

import { ApprovalStatusBadge } from "./ApprovalStatusBadge";
import { DecisionButtons } from "./DecisionButtons";

interface PendingApprovalCardProps {
  approval: Approval;
  /** Present in selection mode, where the card is a checkbox. */
  selection?: { isSelected: boolean; onToggle: () => void };
}

export function PendingApprovalCard({ approval, selection }: PendingApprovalCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatBalance, formatMoney, formatRecentTime } = useFormat();
  const accountLabel = useAccountLabel(approval.accountId);
  const available = t("common.available", {
    amount: formatBalance(approval.availableBalance, approval.currency),
  });
  const signerNames = approval.signatures.map(({ name }) => name).join(", ");
  const isSigned = approval.obstacle === "already_signed";
  const openDetail = () => navigation.navigate("ApprovalDetail", { approvalId: approval.id });

  return (
    <Card style={[styles.card, selection?.isSelected && styles.selectedCard]}>
      <Touchable
        role={selection ? "checkbox" : "button"}
        aria-checked={selection?.isSelected}
        onPress={selection?.onToggle ?? openDetail}
        style={styles.body}
      >
        <Row spread>
          <Badge tone={APPROVAL_KINDS[approval.kind].tone} label={getKindLabel(approval, t)} />
          {selection ? (
            <Icon
              name={selection.isSelected ? "checkmark-circle" : "ellipse-outline"}
              color={selection.isSelected ? "primary" : "textMuted"}
              size={24}
            />
          ) : (
            <ApprovalStatusBadge status={approval.status} />
          )}
        </Row>
        <Stack>
          <Text variant="heading" tabular>
            {formatMoney(approval.amount, approval.currency)}
          </Text>
          <Text variant="rowTitle">{approval.counterparty}</Text>
        </Stack>
        <Stack>
          <Text variant="caption" color="textMuted">
            {t("approvals.preparedBy", { name: approval.makerName })}
            {` · ${formatRecentTime(approval.createdAt)}`}
          </Text>
          {approval.requiredApprovalCount > 1 && (
            <Text variant="caption" color="textMuted">
              {signerNames
                ? t("approvals.signedBy", { names: signerNames })
                : t("approvals.timeline.needsTwo")}
            </Text>
          )}
          {accountLabel && (
            <Text variant="caption" color="textMuted">
              {accountLabel}
            </Text>
          )}
          <Text variant="caption" color={approval.hasSufficientFunds ? "textMuted" : "negative"}>
            {approval.hasSufficientFunds ? available : `${t("approvals.noFunds")} · ${available}`}
          </Text>
        </Stack>
      </Touchable>
      {approval.obstacle && (
        <Banner
          tone={isSigned ? "info" : "warning"}
          message={t(`approvals.errors.${approval.obstacle}`)}
        />
      )}
      {!selection && !isSigned && <DecisionButtons approvals={[approval]} />}
    </Card>
  );
}

export function PendingApprovalSkeleton() {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t("common.loading")}>
      <Skeleton width={64} height={22} />
      <Skeleton width="55%" height={28} />
      <Skeleton width="75%" />
      <Skeleton width="45%" />
      <Skeleton height={size.control} />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: space.md },
  selectedCard: { borderColor: colors.primary },
  body: { gap: 10 },
}));
