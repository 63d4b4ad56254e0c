import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { useFormat } from "@/lib/i18n/useFormat";
import type { CaseSummary } from "@/lib/support/cases";
import { KIND_TILES } from "@/lib/tiles";

const STATE_TONES = {
  open: "warning",
  answered: "positive",
  upheld: "positive",
  declined: "info",
} as const;

const TOPIC_TILES = {
  fraud: { icon: "warning-outline", tone: "negative" },
  transaction: { icon: "receipt-outline", tone: "indigo" },
  complaint: { icon: "megaphone-outline", tone: "orange" },
  question: { icon: "help-circle-outline", tone: "info" },
  card_dispute: KIND_TILES.card_payment,
} as const;

export function CaseBadge({ supportCase: { status, outcome } }: { supportCase: CaseSummary }) {
  const { t } = useTranslation();
  const state = status === "open" ? status : (outcome ?? status);
  return <Badge label={t(`support.states.${state}`)} tone={STATE_TONES[state]} />;
}

export function CaseRow({ supportCase }: { supportCase: CaseSummary }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  return (
    <ListRow
      {...TOPIC_TILES[supportCase.topic]}
      title={t(`support.topics.${supportCase.topic}`)}
      subtitle={formatDate(supportCase.createdAt)}
      valueCaption={<CaseBadge supportCase={supportCase} />}
      trailing={null}
      onPress={() => navigation.navigate("SupportCase", { caseId: supportCase.id })}
    />
  );
}
