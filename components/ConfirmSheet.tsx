import { ErrorBanner } from "./Banner";
import { BottomSheet, type BottomSheetProps } from "./BottomSheet";
import { Button, type ButtonProps } from "./Button";
import { SheetCancelButton } from "./SheetDiscardGuard";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface ConfirmSheetProps extends BottomSheetProps {
  message?: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  error?: unknown;
}

export function ConfirmSheet({
  message,
  confirm,
  cancelLabel,
  error,
  children,
  ...props
}: ConfirmSheetProps) {
  return (
    <BottomSheet {...props}>
      {message && <Text color="textMuted">{message}</Text>}
      {children}
      <ErrorBanner error={error} />
      <Stack gap="sm">
        <Button {...confirm} />
        <SheetCancelButton label={cancelLabel} />
      </Stack>
    </BottomSheet>
  );
}
