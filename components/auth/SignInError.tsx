import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner } from "@/components/Banner";
import { hasErrorCode } from "@/lib/api/errors";
import { RESET_ERROR_CODES } from "@/lib/auth/useSignIn";
import { getErrorMessage } from "@/lib/i18n/errorMessage";

export function SignInError({ error, onReset }: { error: unknown; onReset: () => void }) {
  const { t } = useTranslation();
  if (!hasErrorCode(error, ...RESET_ERROR_CODES)) return <ErrorBanner error={error} />;
  return (
    <Banner
      tone="negative"
      icon="lock-closed-outline"
      message={getErrorMessage(error)}
      action={{ label: t("auth.signIn.getNewPassword"), onPress: onReset }}
    />
  );
}
