import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AccountPicker } from "@/components/AccountPicker";
import { Badge } from "@/components/Badge";
import { Banner, ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { ConfirmButton } from "@/components/ConfirmButton";
import { MoneyButton } from "@/components/MoneyButton";
import { Overline } from "@/components/Overline";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/Skeleton";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { FieldFrame } from "@/components/TextField";
import { AmountCardSkeleton } from "@/components/accounts/AmountCardSkeleton";
import { useLiraAccounts } from "@/lib/accounts/useLiraAccounts";
import { useAction } from "@/lib/api/useAction";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useApi } from "@/lib/services";
import { showToast } from "@/lib/toast";

export function EasyAddressScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const query = useApiQuery("/easy-address", {});
  const accounts = useLiraAccounts();
  const [selectedId, setSelectedId] = useState<string>();

  const registeredId = query.data?.accountId;
  const registeredAccount = accounts.data?.find((account) => account.id === registeredId);
  const accountId = selectedId ?? registeredAccount?.id ?? accounts.data?.[0]?.id;

  const registration = useAction(async (body: { accountId: string }) => {
    await api.PUT("/easy-address", { body });
    showToast(t("transfers.easyAddress.saved"));
  });

  async function removeAddress() {
    await api.DELETE("/easy-address");
    showToast(t("transfers.easyAddress.removed"));
  }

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
        <ConfirmButton
          label={t("transfers.easyAddress.remove")}
          title={t("transfers.easyAddress.removeTitle")}
          message={t("transfers.easyAddress.removeMessage")}
          confirmLabel={t("transfers.easyAddress.removeConfirm")}
          onConfirm={removeAddress}
        />
      )}
    </>
  );

  return (
    <Screen queries={[query, accounts]} footer={footer}>
      <QueryView query={query} skeleton={<AmountCardSkeleton />}>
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
            {registeredId && accounts.data && !registeredAccount && (
              <Banner tone="warning" message={t("transfers.easyAddress.accountClosed")} />
            )}
            {isRegisteredElsewhere ? (
              <Banner tone="warning" message={t("transfers.errors.easy_address_taken")} />
            ) : (
              <FieldFrame label={t("transfers.easyAddress.account")}>
                <QueryView query={accounts} skeleton={<SkeletonList rowCount={1} />}>
                  {() => (
                    <AccountPicker
                      label={t("transfers.easyAddress.account")}
                      accounts={accounts.data ?? []}
                      accountId={accountId}
                      onChange={setSelectedId}
                    />
                  )}
                </QueryView>
              </FieldFrame>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
