import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { MoneyAction } from "@/lib/moneyActions/useMoneyAction";

import { Button } from "./Button";
import { ResultHeader } from "./ResultHeader";
import { Screen } from "./Screen";
import { Stack } from "./Stack";

/** Replaces a screen while `isOutcomeUnknown(action)`, so that nothing can be sent twice. */
export function UnknownOutcome({
  action,
}: {
  action: Pick<MoneyAction, "status" | "checkOutcome">;
}) {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button
          label={t("common.outcome.check")}
          isLoading={action.status === "checking"}
          onPress={action.checkOutcome}
        />
      }
    >
      <Stack fill style={styles.body}>
        <ResultHeader
          icon="time-outline"
          tone="warning"
          title={t("common.outcome.unknownTitle")}
          message={t("common.outcome.unknownMessage")}
        />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { justifyContent: "center" } });
