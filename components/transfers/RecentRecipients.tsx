import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { ListCard } from "@/components/Card";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { Account, Schemas } from "@/lib/api/types";
import { useIsOffline } from "@/lib/network";
import { MAX_FONT_SCALE } from "@/styles/textFit";
import { size, space } from "@/styles/tokens";

import { RecipientAvatar } from "./RecipientAvatar";

const ITEM_WIDTH = 84;

interface RecentRecipientsProps {
  recipients: Schemas["RecipientResponse"][];
  sources: Account[];
}

export function RecentRecipients({ recipients, sources }: RecentRecipientsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { fontScale } = useWindowDimensions();
  if (recipients.length === 0) return null;

  return (
    <ListCard title={t("transfers.recipient.groups.recent")}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
      >
        {recipients.map(({ iban, name, easyAddress, currency }) => (
          <Touchable
            key={iban}
            aria-label={t("transfers.hub.sendTo", { name })}
            disabled={isOffline}
            style={[styles.item, { width: ITEM_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }]}
            onPress={() =>
              navigation.navigate("TransferForm", {
                recipientMode: "saved",
                fromAccountId: sources.find((account) => account.currency === currency)?.id,
                toIban: iban,
                toName: name,
                easyAddress,
              })
            }
          >
            <RecipientAvatar name={name} size={size.control} />
            <Text variant="caption" align="center" numberOfLines={2}>
              {name}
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
