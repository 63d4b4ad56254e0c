import { useTranslation } from "react-i18next";

import { ErrorBanner } from "./Banner";
import { BottomSheet, type BottomSheetProps } from "./BottomSheet";
import { Button, type ButtonProps } from "./Button";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface ConfirmSheetProps extends BottomSheetProps {
  message?: string;
  confirm: ButtonProps;
  error?: unknown;
}

export function ConfirmSheet({ message, confirm, error, children, ...props }: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet {...props}>
      {message && <Text color="textMuted">{message}</Text>}
      {children}
      <ErrorBanner error={error} />
      <Stack gap="sm">
        <Button {...confirm} />
        <Button variant="secondary" label={t("common.dismiss")} onPress={props.onClose} />
      </Stack>
    </BottomSheet>
  );
}
