import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AccountPicker } from "@/components/AccountPicker";
import { Badge } from "@/components/Badge";
import { Banner, ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { MoneyButton } from "@/components/MoneyButton";
import { Overline } from "@/components/Overline";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { useAction } from "@/lib/api/useAction";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

export function EasyAddressScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const query = useApiQuery("/easy-address", {});
  const accounts = useAccounts();
  const [chosenId, setChosenId] = useState<string>();
  const [isRemoving, setIsRemoving] = useState(false);

  const choices = accounts.data?.filter((item) => item.canInitiate && item.currency === "TRY");
  const registeredId = query.data?.accountId;
  const registeredAccount = choices?.find((account) => account.id === registeredId);
  const accountId = chosenId ?? registeredAccount?.id ?? choices?.[0]?.id;

  const registration = useAction(async (body: { accountId: string }) => {
    await api.PUT("/easy-address", { body });
    showToast(t("transfers.easyAddress.saved"));
  });
  const removal = useAction(async () => {
    await api.DELETE("/easy-address");
    setIsRemoving(false);
    showToast(t("transfers.easyAddress.removed"));
  });

  const footer = query.data && !query.data.isRegisteredElsewhere && (
    <>
      <ErrorBanner error={registration.error} />
      {accountId && accountId !== registeredId && (
        <MoneyButton
          label={t(`transfers.easyAddress.${registeredId ? "move" : "register"}`)}
          isLoading={registration.isRunning}
          onPress={() => registration.run({ accountId })}
        />
      )}
      {registeredId && (
        <MoneyButton
          variant="danger"
          label={t("transfers.easyAddress.remove")}
          onPress={() => setIsRemoving(true)}
        />
      )}
    </>
  );

  return (
    <Screen queries={[query, accounts]} footer={footer}>
      <QueryView query={query}>
        {({ maskedPhone, isRegisteredElsewhere }) => (
          <>
            <Card>
              <Stack gap="xs">
                <Overline>{t("transfers.easyAddress.kinds.phone")}</Overline>
                <Row spread>
                  <Text variant="heading">{maskedPhone}</Text>
                  <Badge
                    tone={registeredId ? "positive" : "textMuted"}
                    label={t(`transfers.easyAddress.${registeredId ? "active" : "inactive"}`)}
                  />
                </Row>
              </Stack>
              <Text variant="secondary" color="textMuted">
                {t("transfers.easyAddress.explanation")}
              </Text>
            </Card>
            {registeredId && choices && !registeredAccount && (
              <Banner tone="warning" message={t("transfers.easyAddress.accountClosed")} />
            )}
            {isRegisteredElsewhere ? (
              <Banner tone="warning" message={t("transfers.errors.easy_address_taken")} />
            ) : (
              <Stack gap="sm">
                <Overline>{t("transfers.easyAddress.account")}</Overline>
                <QueryView query={accounts}>
                  {() => (
                    <AccountPicker
                      label={t("transfers.easyAddress.account")}
                      accounts={choices ?? []}
                      accountId={accountId}
                      onChange={setChosenId}
                    />
                  )}
                </QueryView>
              </Stack>
            )}
          </>
        )}
      </QueryView>
      <ConfirmSheet
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        title={t("transfers.easyAddress.removeTitle")}
        message={t("transfers.easyAddress.removeMessage")}
        error={removal.error}
        confirm={{
          variant: "danger",
          label: t("transfers.easyAddress.removeConfirm"),
          isLoading: removal.isRunning,
          onPress: removal.run,
        }}
      />
    </Screen>
  );
}
