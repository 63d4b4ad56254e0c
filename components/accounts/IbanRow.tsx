import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { playSelectionHaptic } from "@/lib/haptics";
import { showToast } from "@/lib/toast";
import { space } from "@/styles/tokens";
import { formatIban } from "@/utils/iban";

/** Shows the IBAN. A press copies it without spaces, the format that every bank's form accepts. */
export function IbanRow({ iban }: { iban: string }) {
  const { t } = useTranslation();

  async function copyIban() {
    await setStringAsync(iban);
    playSelectionHaptic();
    showToast(t("accounts.detail.ibanCopied"));
  }

  return (
    <Touchable
      aria-label={`${t("accounts.detail.copyIban")}: ${formatIban(iban)}`}
      onPress={copyIban}
      style={styles.row}
    >
      <Text variant="secondary" style={styles.iban}>
        {formatIban(iban)}
      </Text>
      <Icon name="copy-outline" color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingVertical: space.md },
  iban: { flex: 1 },
});
