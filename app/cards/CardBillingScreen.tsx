import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Screen } from "@/components/Screen";
import { SelectField } from "@/components/SelectField";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { FieldFrame } from "@/components/TextField";
import { IbanRow } from "@/components/accounts/IbanRow";
import { CardView } from "@/components/cards/CardView";
import { NoLiraAccount } from "@/components/cards/NoLiraAccount";
import { useLiraAccounts } from "@/lib/accounts/useLiraAccounts";
import type { Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useCards } from "@/lib/cards/useCards";
import { useFormat } from "@/lib/i18n/useFormat";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

const CUT_OFF_DAYS = Array.from({ length: 28 }, (_, index) => index + 1);
const MODES = ["off", "minimum", "full"] as const;

export function CardBillingScreen({ route }: ScreenProps<"CardBilling">) {
  const cards = useCards();
  return (
    <Screen queries={[cards]}>
      <CardView cards={cards} cardId={route.params.cardId}>
        {({ id, billing }) => billing && <BillingSettings cardId={id} billing={billing} />}
      </CardView>
    </Screen>
  );
}

interface BillingSettingsProps {
  cardId: string;
  billing: Schemas["CardBillingResponse"];
}

/** Saves each setting as soon as it changes, so there is no Save button. */
function BillingSettings({ cardId, billing }: BillingSettingsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const api = useApi();
  const accounts = useLiraAccounts();
  const params = { path: { id: cardId } };
  const instruction = billing.automaticPayment;
  const saving = useAction(async (sendRequest: () => Promise<unknown>) => {
    await sendRequest();
    showToast(t("cards.billing.saved"));
  });

  function saveInstruction(mode: (typeof MODES)[number], accountId: string | undefined) {
    const path = "/cards/{id}/automatic-payment";
    if (mode === "off") void saving.run(() => api.DELETE(path, { params }));
    else if (accountId) void saving.run(() => api.PUT(path, { params, body: { mode, accountId } }));
  }

  return (
    <>
      <ErrorBanner error={saving.error} />
      <ErrorBanner error={accounts.error} onRetry={accounts.refresh} />
      <Card>
        <SelectField
          label={t("cards.billing.automatic")}
          hint={t("cards.billing.automaticHint")}
          options={MODES.map((value) => ({ value, title: t(`cards.billing.modes.${value}`) }))}
          value={instruction?.mode ?? "off"}
          onChange={(mode) =>
            saveInstruction(mode, instruction?.accountId ?? accounts.data?.[0]?.id)
          }
        />
        {instruction && accounts.data && (
          <FieldFrame label={t("cards.payment.source")}>
            <AccountPicker
              label={t("cards.payment.source")}
              accounts={accounts.data}
              accountId={instruction.accountId}
              onChange={(accountId) => saveInstruction(instruction.mode, accountId)}
            />
          </FieldFrame>
        )}
      </Card>
      {accounts.data?.length === 0 && <NoLiraAccount />}
      <Card>
        <SelectField
          label={t("cards.billing.cutOffDay")}
          hint={t("cards.statements.nextCutOff", {
            date: formatDate(billing.nextCutOffDate, "longDate"),
          })}
          options={CUT_OFF_DAYS.map((day) => ({
            value: day,
            title: t("cards.billing.dayOfMonth", { day }),
          }))}
          value={billing.cutOffDay}
          onChange={(cutOffDay) =>
            saving.run(() => api.PUT("/cards/{id}/cut-off-day", { params, body: { cutOffDay } }))
          }
        />
      </Card>
      <Card>
        <Stack gap="xs">
          <Text variant="section" role="heading">
            {t("cards.billing.ibanTitle")}
          </Text>
          <Text variant="caption" color="textMuted">
            {t("cards.billing.ibanHint")}
          </Text>
          <IbanRow iban={billing.iban} />
        </Stack>
      </Card>
    </>
  );
}
