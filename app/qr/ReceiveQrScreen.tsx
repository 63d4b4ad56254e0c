import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type View } from "react-native";
import { useDebounce } from "use-debounce";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AccountPicker } from "@/components/AccountPicker";
import { AmountField } from "@/components/AmountField";
import { Card } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ShareableReceipt, ShareReceiptButton } from "@/components/ShareableReceipt";
import { Skeleton } from "@/components/Skeleton";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { NoLiraAccount } from "@/components/cards/NoLiraAccount";
import { QrImage } from "@/components/qr/QrImage";
import { useAccounts } from "@/lib/accounts/useAccounts";
import type { Schemas } from "@/lib/api/types";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useFormat } from "@/lib/i18n/useFormat";
import { space } from "@/styles/tokens";
import { parseAmount } from "@/utils/amountInput";
import { formatIban } from "@/utils/iban";
import { Decimal } from "@/utils/money";

const CODE_SIZE = 232;
const TYPING_DELAY_MILLISECONDS = 300;
/** A code has twelve digits for its amount. */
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
  const [amountText, setAmountText] = useState("");
  const [settledText] = useDebounce(amountText, TYPING_DELAY_MILLISECONDS);
  const { amount, errorKey } = readAmount(parseAmount(settledText || "0", language));
  // A code for the previous amount must not stay on screen, where it could be scanned or shared.
  const isCurrent = amountText === settledText && !errorKey;
  const code = useApiQuery(
    "/qr/receive-code",
    account && isCurrent ? { query: { accountId: account.id, amount } } : null,
  );

  const footer = code.data && (
    <ShareReceiptButton variant="primary" receiptRef={codeRef} reference="QR" />
  );
  return (
    <Screen queries={[accounts, code]} footer={footer}>
      <QueryView query={accounts}>
        {() =>
          account ? (
            <>
              {!errorKey && (
                <ShareableReceipt ref={codeRef}>
                  <Card style={styles.codeCard}>
                    <QueryView
                      query={code}
                      skeleton={<Skeleton width={CODE_SIZE} height={CODE_SIZE} />}
                    >
                      {(data) => <ReceiveCode code={data} />}
                    </QueryView>
                  </Card>
                </ShareableReceipt>
              )}
              <Card>
                <AmountField
                  currency="TRY"
                  isOptional
                  label={t("common.amount")}
                  hint={t("qr.receive.amountHint")}
                  error={errorKey && t(errorKey)}
                  value={amountText}
                  onChangeText={setAmountText}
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

/** Zero, like an empty field, leaves the amount to the sender. */
function readAmount(amount: string | null) {
  if (amount === null) return { errorKey: "common.validation.amountInvalid" } as const;
  const value = new Decimal(amount);
  if (value.greaterThan(MAX_CODE_AMOUNT)) return { errorKey: "qr.receive.amountTooLarge" } as const;
  return { amount: value.isZero() ? undefined : amount };
}

function ReceiveCode({ code }: { code: Schemas["ReceiveCodeResponse"] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <>
      <QrImage payload={code.payload} label={t("qr.receive.code")} size={CODE_SIZE} />
      <Stack>
        <Text variant="section" align="center">
          {code.amount ? `${code.name} · ${formatMoney(code.amount, "TRY")}` : code.name}
        </Text>
        <Text variant="caption" color="textMuted" align="center" selectable tabular>
          {formatIban(code.iban)}
        </Text>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the field below from moving while a new code loads.
  codeCard: { minHeight: 316, alignItems: "center", justifyContent: "center", gap: space.sm },
});
