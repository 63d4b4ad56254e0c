import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Card } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import { Skeleton } from "@/components/Skeleton";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Schemas } from "@/lib/api/types";
import type { Query } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import { space } from "@/styles/tokens";
import { formatIban } from "@/utils/iban";

import { QrImage } from "./QrImage";

const MAX_CODE_SIZE = 232;
const CAPTION_HEIGHT = 84;

export type ReceiveCode = Schemas["ReceiveCodeResponse"];

export function ReceiveCodeCard({ query }: { query: Query<ReceiveCode> }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { width } = useWindowDimensions();
  const size = Math.min(MAX_CODE_SIZE, width - 2 * (space.screen + space.lg));
  return (
    // The minimum height keeps the field below from moving while a new code loads.
    <Card style={[styles.card, { minHeight: size + CAPTION_HEIGHT }]}>
      <QueryView query={query} skeleton={<Skeleton width={size} height={size} />}>
        {({ payload, name, amount, iban }) => (
          <>
            <QrImage payload={payload} label={t("qr.receive.code")} size={size} />
            <Stack style={styles.caption}>
              <Text variant="section" align="center">
                {amount ? `${name} · ${formatMoney(amount, "TRY")}` : name}
              </Text>
              <Text variant="caption" color="textMuted" align="center" selectable tabular>
                {formatIban(iban)}
              </Text>
            </Stack>
          </>
        )}
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", justifyContent: "center", gap: space.sm },
  caption: { alignSelf: "stretch" },
});
