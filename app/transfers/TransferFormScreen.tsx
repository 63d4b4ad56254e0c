import { useLayoutEffect, useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { ErrorBanner } from "@/components/Banner";
import { Deferred } from "@/components/Deferred";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { TimingCard } from "@/components/scheduled/TimingCard";
import { isPaymentFieldError, PaymentFields } from "@/components/transfers/PaymentFields";
import { TransferPurposeCard } from "@/components/transfers/TransferPurposeCard";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { useScannedPayment } from "@/lib/transfers/useScannedPayment";
import { useTransferForm } from "@/lib/transfers/useTransferForm";

export function TransferFormScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<"TransferForm">) {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const sources = accounts.data?.filter((account) => account.canInitiate) ?? [];
  const [sourceId, setSourceId] = useState(params.fromAccountId);
  const source =
    sources.find((account) => account.id === sourceId) ??
    sources.find((account) => account.currency === "TRY") ??
    sources[0];
  const { form, submission } = useTransferForm(params, source);
  useScannedPayment(form, params.scannedPayment, () => {
    if (source?.currency !== "TRY") setSourceId(undefined);
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t(params.timing ? "scheduled.create" : "transfers.form.title"),
      headerRight: () => (
        <IconButton
          icon="qr-code-outline"
          label={t("transfers.form.scanQr")}
          onPress={() => navigation.navigate("QrScan", { isFromTransferForm: true })}
        />
      ),
    });
  }, [navigation, params.timing, t]);

  const footer = source && (
    <>
      {!isPaymentFieldError(submission.error) && <ErrorBanner error={submission.error} />}
      <MoneyButton
        label={t("common.continue")}
        isLoading={submission.isRunning}
        onPress={form.handleSubmit(submission.run)}
      />
    </>
  );
  return (
    <Screen queries={[accounts]} footer={footer}>
      <FormDiscardGuard control={form.control} />
      <QueryView query={accounts}>
        {() =>
          source ? (
            <FormProvider {...form}>
              <AccountPicker
                label={t("transfers.form.source")}
                accounts={sources}
                accountId={source.id}
                onChange={setSourceId}
              />
              {params.timing && <TimingCard />}
              <PaymentFields source={source} submission={submission} />
              <Deferred>
                <TransferPurposeCard />
                {!params.timing && <TimingCard />}
              </Deferred>
            </FormProvider>
          ) : (
            <EmptyState
              icon="wallet-outline"
              title={t("transfers.form.noAccountTitle")}
              message={t("common.accessDenied.message")}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
