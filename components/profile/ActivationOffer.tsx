import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { useIsPhoneActive } from "@/lib/auth/activations";
import { usePreferences } from "@/lib/preferences";
import { space } from "@/styles/tokens";

/** Offers on Home to activate this phone, until the user activates it or dismisses the offer. */
export function ActivationOffer({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const declinedUserIds = usePreferences((state) => state.activationDeclinedUserIds);
  if (useIsPhoneActive() || declinedUserIds.includes(userId)) return null;

  return (
    <Card flush style={styles.card}>
      <View style={styles.offer}>
        <ListRow
          leading={<IconTile icon="phone-portrait-outline" tone="primary" />}
          title={t("profile.device.offer")}
          subtitle={t("profile.device.offerHint")}
          trailing={null}
          onPress={() => navigation.navigate("ActivePhone")}
        />
      </View>
      <IconButton
        icon="close"
        color="textMuted"
        label={t("profile.device.decline")}
        onPress={() =>
          usePreferences.setState({ activationDeclinedUserIds: [...declinedUserIds, userId] })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  offer: { flex: 1 },
});
