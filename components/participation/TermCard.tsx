import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Card, Divider } from "@/components/Card";
import { LargeAmount } from "@/components/LargeAmount";
import { Overline } from "@/components/Overline";
import { ProgressBar } from "@/components/ProgressBar";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { formatDaysToMaturity, formatTermLength, hasLoss } from "@/lib/participation/labels";
import { countDays } from "@/utils/dates";

/** Shows the running term's principal, remaining days and profit or loss to date. */
export function TermCard({ detail }: { detail: Schemas["ParticipationDetailResponse"] }) {
  const { t } = useTranslation();
  const { formatBalance, formatDate } = useFormat();
  const { currentTerm: term, currency, daysToMaturity } = detail;
  const daysLeft = formatDaysToMaturity(daysToMaturity, t);

  return (
    <Card>
      <Stack>
        <Row spread>
          <Overline>{t("participation.principal")}</Overline>
          <Badge label={formatTermLength(detail.termMonths, t)} />
        </Row>
        <LargeAmount amount={term.principal} currency={currency} isBalance />
      </Stack>
      <Stack gap="sm">
        <Row spread>
          <Text variant="label">{daysLeft}</Text>
          <Text variant="caption" color="textMuted">
            {formatDate(term.maturityDate, "longDate")}
          </Text>
        </Row>
        <ProgressBar
          label={daysLeft}
          ratio={1 - daysToMaturity / countDays(term.startDate, term.maturityDate)}
        />
      </Stack>
      <Divider />
      <Stack gap="xs">
        <Row spread>
          <Text variant="secondary">
            {t(
              hasLoss(term) ? "participation.detail.lossSoFar" : "participation.detail.profitSoFar",
            )}
          </Text>
          <Text variant="section" color={hasLoss(term) ? "negative" : "positive"} tabular>
            {formatBalance(term.netProfit, currency, { signed: true })}
          </Text>
        </Row>
        <Text variant="caption" color="textMuted">
          {t("participation.detail.notFinal")}
        </Text>
      </Stack>
    </Card>
  );
}
