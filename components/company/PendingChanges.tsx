import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { type CompanyChange, formatApprovers, getChangeTitle } from "@/lib/company/changes";

/** Renders nothing if `changes` is empty. */
export function PendingChanges({ changes = [] }: { changes?: CompanyChange[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (changes.length === 0) return null;
  return (
    <ListCard title={t("company.changes.pendingTitle")}>
      {changes.map((change) => (
        <ListRow
          key={change.id}
          leading={<IconTile icon="hourglass-outline" tone="warning" />}
          title={getChangeTitle(change, t)}
          subtitle={
            change.canDecide
              ? t("company.changes.waitsForYou", { name: change.requesterName })
              : t("company.changes.waitsFor", { names: formatApprovers(change.approverNames, t) })
          }
          onPress={() => navigation.navigate("CompanyChange", { changeId: change.id })}
        />
      ))}
    </ListCard>
  );
}
