import { type RefObject, useRef, useState } from "react";
import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { Card } from "@/components/Card";
import { FormDiscardGuard } from "@/components/DiscardGuard";
import { FormAmountField } from "@/components/FormFields";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ShareableReceipt, ShareReceiptButton } from "@/components/ShareableReceipt";
import { NoLiraAccount } from "@/components/cards/NoLiraAccount";
import { type ReceiveCode, ReceiveCodeCard } from "@/components/qr/ReceiveCodeCard";
import { useAccounts } from "@/lib/accounts/useAccounts";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import { useDebouncedValues, useHasPendingAmount } from "@/lib/useDebouncedValues";
import { parseAmount } from "@/utils/amountInput";
import { Decimal } from "@/utils/money";

/** The amount field of a TR Karekod has twelve digits. */
const MAX_CODE_AMOUNT = "9999999999.99";

export function ReceiveQrScreen({ route }: ScreenProps<"ReceiveQr">) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const codeRef = useRef<View>(null);
  const accounts = useAccounts();
  const liraAccounts =
    accounts.data?.filter((item) => item.currency === "TRY" && item.type !== "participation") ?? [];
  const [accountId, setAccountId] = useState(route.params?.accountId);
  const account = liraAccounts.find((item) => item.id === accountId) ?? liraAccounts[0];
  const form = useForm({ defaultValues: { amount: "" } });
  const { control } = form;
  const values = useDebouncedValues(form);
  const { amount, errorKey } = readAmount(parseAmount(values.amount || "0", language));
  const code = useApiQuery(
    "/qr/receive-code",
    account && !errorKey ? { query: { accountId: account.id, amount } } : null,
  );

  const footer = account && (
    <ShareCodeButton
      control={control}
      values={values}
      hasCode={code.data !== undefined}
      codeRef={codeRef}
    />
  );
  return (
    <Screen queries={[accounts, code]} footer={footer}>
      <FormDiscardGuard control={control} />
      <QueryView query={accounts}>
        {() =>
          account ? (
            <>
              {!errorKey && (
                <ShareableReceipt ref={codeRef}>
                  <CurrentCode control={control} values={values} code={code} />
                </ShareableReceipt>
              )}
              <Card>
                <FormAmountField
                  control={control}
                  name="amount"
                  currency="TRY"
                  isOptional
                  allowsZero
                  label={t("common.amount")}
                  hint={t("qr.receive.amountHint")}
                  error={errorKey && t(errorKey)}
                />
              </Card>
              <AccountPicker
                label={t("qr.receive.account")}
                accounts={liraAccounts}
                accountId={account.id}
                onChange={setAccountId}
              />
            </>
          ) : (
            <NoLiraAccount />
          )
        }
      </QueryView>
    </Screen>
  );
}

/** Treats zero as no amount, in which case the sender enters one. */
function readAmount(amount: string | null) {
  if (amount === null) return { errorKey: "common.validation.amountInvalid" } as const;
  const value = new Decimal(amount);
  if (value.greaterThan(MAX_CODE_AMOUNT)) return { errorKey: "qr.receive.amountTooLarge" } as const;
  return { amount: value.isZero() ? undefined : amount };
}

interface AmountProps {
  control: Control<{ amount: string }>;
  /** The values that the code was requested for. */
  values: { amount: string };
}

/** Hides the code while the typed amount is debounced, so that a stale code cannot be scanned. */
function CurrentCode({ control, values, code }: AmountProps & { code: Query<ReceiveCode> }) {
  const hasPendingAmount = useHasPendingAmount(control, values);
  return <ReceiveCodeCard query={hasPendingAmount ? { ...code, data: undefined } : code} />;
}

interface ShareCodeButtonProps extends AmountProps {
  hasCode: boolean;
  codeRef: RefObject<View | null>;
}

function ShareCodeButton({ control, values, hasCode, codeRef }: ShareCodeButtonProps) {
  const hasPendingAmount = useHasPendingAmount(control, values);
  return (
    <ShareReceiptButton
      variant="primary"
      receiptRef={codeRef}
      reference="QR"
      disabled={!hasCode || hasPendingAmount}
    />
  );
}
