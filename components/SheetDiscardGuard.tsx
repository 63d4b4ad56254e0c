import { createContext, use, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface SheetControls {
  setHasInput: (hasInput: boolean) => void;
  requestClose: () => void;
}

export const SheetContext = createContext<SheetControls | null>(null);

export function useSheetControls(): SheetControls {
  const controls = use(SheetContext);
  if (!controls) throw new Error("useSheetControls needs a BottomSheet ancestor");
  return controls;
}

/**
 * Asks for confirmation before the user closes the sheet while `hasInput` is true. Setting `isOpen`
 * to false is not intercepted.
 */
export function SheetDiscardGuard({ hasInput }: { hasInput: boolean }) {
  const { setHasInput } = useSheetControls();
  useEffect(() => {
    setHasInput(hasInput);
    return () => setHasInput(false);
  }, [hasInput, setHasInput]);
  return null;
}

/** Requests a close in the same way as a backdrop tap, so `SheetDiscardGuard` can intercept it. */
export function SheetCancelButton({ label }: { label?: string }) {
  const { t } = useTranslation();
  const { requestClose } = useSheetControls();
  return <Button variant="secondary" label={label ?? t("common.dismiss")} onPress={requestClose} />;
}

export function DiscardConfirmation({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="alert" color="textMuted">
        {t("common.discard.sheetMessage")}
      </Text>
      <Stack gap="sm">
        <Button variant="danger" label={t("common.discard.sheetConfirm")} onPress={onDiscard} />
        <SheetCancelButton label={t("common.discard.keepEditing")} />
      </Stack>
    </>
  );
}
