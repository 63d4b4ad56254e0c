import { type PropsWithChildren, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Platform, Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

import { IconButton } from "./IconButton";
import { DiscardConfirmation, SheetContext, useSheetControls } from "./SheetDiscardGuard";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";
import { SheetShownContext } from "./useAutoFocus";

export interface BottomSheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /**
   * Called after the sheet is dismissed. Present another sheet, dialog or screen only from here.
   */
  onDismissed?: () => void;
}

export function BottomSheet({ title, isOpen, onClose, onDismissed, children }: BottomSheetProps) {
  const [hasInput, setHasInput] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isShown, setIsShown] = useState(false);
  if (isShown && !isOpen) setIsShown(false);
  // Closing the sheet unmounts its form, so the discard confirmation is reset too.
  if (isConfirmingDiscard && !hasInput) setIsConfirmingDiscard(false);

  function requestClose() {
    if (!hasInput) return onClose();
    Keyboard.dismiss();
    // A close request during the discard confirmation cancels it and shows the form again.
    setIsConfirmingDiscard(!isConfirmingDiscard);
  }

  // Android's Modal never calls `onDismiss`, so `onDismissed` is called when `isOpen` turns false.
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
      onRequestClose={requestClose}
      onShow={() => setIsShown(true)}
      onDismiss={onDismissed}
    >
      <SheetContext value={{ setHasInput, requestClose }}>
        <SheetContent title={title} isConfirmingDiscard={isConfirmingDiscard} onDiscard={onClose}>
          <SheetShownContext value={isShown}>{children}</SheetShownContext>
        </SheetContent>
      </SheetContext>
    </Modal>
  );
}

interface SheetContentProps extends PropsWithChildren {
  title: string;
  isConfirmingDiscard: boolean;
  onDiscard: () => void;
}

/** Mounted only while the sheet is visible, so that a closed sheet runs none of these hooks. */
function SheetContent({ title, isConfirmingDiscard, onDiscard, children }: SheetContentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { requestClose } = useSheetControls();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <Pressable
        accessible={false}
        focusable={false}
        onPress={requestClose}
        style={[styles.backdrop, { minHeight: insets.top + space.xl }]}
      />
      <View style={styles.sheet} onAccessibilityEscape={requestClose}>
        <Row style={styles.header}>
          <Text variant="heading" role="heading" style={styles.title}>
            {isConfirmingDiscard ? t("common.discard.title") : title}
          </Text>
          <IconButton
            icon="close"
            color="textMuted"
            label={t("common.close")}
            onPress={requestClose}
          />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
        >
          {/* The confirmation replaces the content, because iOS presents one Modal at a time. */}
          {isConfirmingDiscard && <DiscardConfirmation onDiscard={onDiscard} />}
          <Stack gap="lg" style={isConfirmingDiscard && styles.hidden}>
            {children}
          </Stack>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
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
  hidden: { display: "none" },
  content: { gap: space.lg, paddingHorizontal: space.screen },
}));
