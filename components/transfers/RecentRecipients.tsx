import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { ListCard } from "@/components/Card";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useIsOffline } from "@/lib/network";
import { type ListedRecipient, useSendToRecipient } from "@/lib/transfers/useRecipients";
import { MAX_FONT_SCALE } from "@/styles/textFit";
import { size, space } from "@/styles/tokens";

import { RecipientAvatar } from "./RecipientAvatar";

const ITEM_WIDTH = 84;
const MAX_ITEM_COUNT = 20;

export function RecentRecipients({ recipients }: { recipients: ListedRecipient[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendToRecipient = useSendToRecipient();
  const isOffline = useIsOffline();
  const { fontScale } = useWindowDimensions();
  if (recipients.length === 0) return null;

  return (
    <ListCard
      title={t("transfers.recipients.title")}
      onSeeAll={() => navigation.navigate("Recipients")}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
      >
        {recipients.slice(0, MAX_ITEM_COUNT).map((recipient) => (
          <Touchable
            key={recipient.iban}
            aria-label={t("transfers.hub.sendTo", { name: recipient.label ?? recipient.name })}
            disabled={isOffline}
            style={[styles.item, { width: ITEM_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }]}
            onPress={() => sendToRecipient(recipient)}
          >
            <RecipientAvatar name={recipient.name} size={size.control} />
            <Text variant="caption" align="center" numberOfLines={2}>
              {recipient.label ?? recipient.name}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingHorizontal: space.sm, paddingVertical: space.md },
  item: { alignItems: "center", gap: 6 },
});
