import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { CaseRow } from "@/components/support/CaseRow";
import { useApiPages } from "@/lib/api/useApiPages";

export function SupportCasesScreen({ navigation }: ScreenProps<"SupportCases">) {
  const { t } = useTranslation();
  const cases = useApiPages("/support-cases", {});
  return (
    <ListScreen
      query={cases}
      getKey={(item) => item.id}
      renderItem={(item) => <CaseRow supportCase={item} />}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t("support.cases.emptyTitle")}
          message={t("support.cases.emptyMessage")}
        />
      }
      footer={
        <Button
          label={t("support.help.write")}
          onPress={() => navigation.navigate("SupportCaseForm")}
        />
      }
    />
  );
}
