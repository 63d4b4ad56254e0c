import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner, HelpBanner } from "@/components/Banner";
import { Button, type ButtonProps } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { DetailList } from "@/components/DetailList";
import { ListRow } from "@/components/ListRow";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { getServerTime } from "@/lib/api/serverClock";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Onboarding } from "@/lib/onboarding/useOnboardingCase";
import { useUser } from "@/lib/session/store";
import { formatPhone } from "@/utils/phone";

export function ApprovedStatus({ onboarding }: { onboarding: Onboarding }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const {
    name,
    customerNo,
    hasPasswordSmsFailed,
    tempPasswordExpiresAt: expiresAt,
  } = onboarding.case;
  const identifier = customerNo ?? undefined;
  const hasExpired = expiresAt !== null && Date.parse(expiresAt) <= getServerTime();
  const passwordState = hasPasswordSmsFailed
    ? "passwordFailed"
    : hasExpired
      ? "passwordExpired"
      : "passwordSent";
  return (
    <Screen
      queries={[onboarding.query]}
      footer={
        hasExpired || hasPasswordSmsFailed ? (
          <PasswordResetButton identifier={identifier} />
        ) : (
          <SignInButton identifier={identifier} />
        )
      }
    >
      <ResultHeader
        title={t("onboarding.approved.title")}
        message={t("onboarding.approved.message")}
      />
      <DetailList
        details={[
          {
            label: t("onboarding.status.label"),
            value: t("onboarding.status.approved"),
            color: "positive",
          },
          { label: t("onboarding.details.name"), value: name },
          { label: t("onboarding.approved.customerNumber"), value: customerNo },
        ]}
      />
      {expiresAt && (
        <Banner
          icon="chatbox-outline"
          tone={passwordState === "passwordSent" ? "info" : "warning"}
          message={t(`onboarding.approved.${passwordState}`, {
            time: formatDate(expiresAt, "dateTime"),
          })}
        />
      )}
      <ListCard title={t("onboarding.approved.products")}>
        <ListRow icon="wallet-outline" title={t("onboarding.approved.account")} />
        <ListRow
          icon="card-outline"
          title={t("onboarding.approved.card")}
          subtitle={t(
            onboarding.case.address
              ? "onboarding.approved.cardOrdered"
              : "onboarding.approved.cardNeedsAddress",
          )}
        />
      </ListCard>
      <Button variant="text" label={t("onboarding.startAnother")} onPress={onboarding.clearToken} />
    </Screen>
  );
}

export function RecoveredStatus({ onboarding }: { onboarding: Onboarding }) {
  const { t } = useTranslation();
  const { nationalId, phone } = onboarding.case;
  const identifier = nationalId ?? undefined;
  // The buttons are hidden while the app holds a session, because the SignIn route is registered
  // only when signed out. A revoked session ends at the app's next request.
  const footer = !useUser() && (
    <>
      <SignInButton identifier={identifier} />
      <PasswordResetButton variant="secondary" identifier={identifier} />
    </>
  );
  return (
    <Screen footer={footer}>
      <ResultHeader
        title={t("onboarding.recovery.doneTitle")}
        message={t("onboarding.recovery.doneMessage")}
      />
      <DetailList
        details={[{ label: t("onboarding.details.phone"), value: formatPhone(phone ?? "") }]}
      />
      <Banner icon="shield-checkmark-outline" message={t("profile.phoneChange.period")} />
      <Button variant="text" label={t("onboarding.startAnother")} onPress={onboarding.clearToken} />
    </Screen>
  );
}

export function RejectedStatus({ onboarding }: { onboarding: Onboarding }) {
  const { t } = useTranslation();
  const reason = onboarding.case.rejectionReason ?? "not_eligible";

  if (reason === "already_customer") {
    const identifier = onboarding.case.nationalId ?? undefined;
    return (
      <Screen
        footer={
          <>
            <SignInButton identifier={identifier} />
            <PasswordResetButton variant="secondary" identifier={identifier} />
            <Button
              variant="text"
              label={t("onboarding.startAnother")}
              onPress={onboarding.clearToken}
            />
          </>
        }
      >
        <ResultHeader
          icon="person-outline"
          tone="primary"
          title={t("onboarding.existing.title")}
          message={t("onboarding.existing.message")}
        />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button label={t("onboarding.startAgain")} onPress={onboarding.clearToken} />}>
      <ResultHeader icon="close" tone="negative" title={t("onboarding.rejected.title")} />
      <DetailList
        details={[
          {
            label: t("onboarding.status.label"),
            value: t("onboarding.status.rejected"),
            color: "negative",
          },
          {
            label: t("onboarding.rejected.reason"),
            value: t(`onboarding.rejected.${reason}.reason`),
          },
        ]}
      />
      <HelpBanner message={t(`onboarding.rejected.${reason}.advice`)} />
    </Screen>
  );
}

function SignInButton({ identifier }: { identifier: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t("onboarding.signIn")}
      onPress={() => navigation.navigate("SignIn", { kind: "individual", identifier })}
    />
  );
}

interface PasswordResetButtonProps extends Pick<ButtonProps, "variant"> {
  identifier: string | undefined;
}

function PasswordResetButton({ identifier, variant }: PasswordResetButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      label={t("auth.signIn.forgotPassword")}
      onPress={() => navigation.navigate("PasswordReset", { kind: "individual", identifier })}
    />
  );
}
