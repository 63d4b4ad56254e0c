import type { PropsWithChildren, Ref, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAction } from "@/lib/api/useAction";
import { useDevice } from "@/lib/services";
import { shareView } from "@/lib/sharing";
import { showToast } from "@/lib/toast";
import { createStyles } from "@/styles/theme";
import { space } from "@/styles/tokens";

import { BrandMark } from "./Brand";
import { Button, type ButtonProps } from "./Button";
import { Row } from "./Stack";
import { Text } from "./Text";

/** Wraps the content that `ShareReceiptButton` captures as an image, and adds the bank's name. */
export function ShareableReceipt({ ref, children }: PropsWithChildren<{ ref: Ref<View> }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    // `collapsable={false}` prevents view flattening, because Android cannot capture a flattened
    // view.
    <View ref={ref} collapsable={false} style={styles.receipt}>
      {children}
      <Row style={styles.brand}>
        <BrandMark size={18} />
        <Text variant="captionStrong" color="textMuted">
          {t("accounts.bankName")}
        </Text>
      </Row>
    </View>
  );
}

interface ShareReceiptButtonProps extends Partial<
  Pick<ButtonProps, "variant" | "fill" | "label" | "disabled">
> {
  receiptRef: RefObject<View | null>;
  /** The receipt's reference, which becomes part of the file's name. */
  reference: string;
}

export function ShareReceiptButton({ receiptRef, reference, ...props }: ShareReceiptButtonProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const sharing = useAction(
    async () => {
      if (!receiptRef.current) return;
      const name = `${t("accounts.receiptFileName")}-${reference}`;
      await shareView(device, name, receiptRef.current).catch(() =>
        showToast(t("accounts.shareFailed"), "negative"),
      );
    },
    { changesData: false },
  );
  return (
    <Button
      variant="secondary"
      icon="share-outline"
      label={t("common.share")}
      isLoading={sharing.isRunning}
      onPress={sharing.run}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  // Padding gives the image a margin. The equal negative margin keeps the on-screen layout
  // unchanged.
  receipt: {
    gap: space.lg,
    paddingHorizontal: space.screen,
    paddingVertical: space.md,
    marginHorizontal: -space.screen,
    marginVertical: -space.md,
    backgroundColor: colors.background,
  },
  brand: { justifyContent: "center" },
}));
