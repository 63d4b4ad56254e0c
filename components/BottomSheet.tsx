import { type PropsWithChildren, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform, Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { Text } from "./Text";

export interface BottomSheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Runs once the sheet is gone. Open another sheet, a share dialog or a screen only from here. */
  onDismissed?: () => void;
}

export function BottomSheet({ title, isOpen, onClose, onDismissed, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // Android's Modal has no `onDismiss`, and needs no wait.
  const wasOpen = useRef(isOpen);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  useEffect(() => {
    if (Platform.OS === "android" && wasOpen.current && !isOpen) notifyDismissed();
    wasOpen.current = isOpen;
  }, [isOpen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + space.xl }]}
        />
        <View style={styles.sheet}>
          <Row style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="textMuted"
              label={t("common.close")}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { paddingLeft: space.screen, padding: space.md },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.screen },
}));
