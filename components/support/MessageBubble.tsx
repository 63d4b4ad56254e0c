import { useTranslation } from "react-i18next";

import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Schemas } from "@/lib/api/types";
import { useFormat } from "@/lib/i18n/useFormat";
import { createStyles, getTint } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

export function MessageBubble({ author, text, createdAt }: Schemas["SupportMessageResponse"]) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const styles = useStyles();
  return (
    <Stack accessible gap="xs" style={[styles.bubble, styles[author]]}>
      <Text variant="captionStrong" color={author === "bank" ? "primary" : "text"}>
        {`${t(`support.authors.${author}`)} · ${formatRecentTime(createdAt)}`}
      </Text>
      <Text selectable>{text}</Text>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: { maxWidth: "88%", padding: space.md, borderRadius: radius.card },
  customer: { alignSelf: "flex-end", backgroundColor: getTint(colors.primary) },
  bank: {
    alignSelf: "flex-start",
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
