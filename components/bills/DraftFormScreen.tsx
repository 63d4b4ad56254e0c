import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "@/components/Banner";
import { MoneyButton } from "@/components/MoneyButton";
import { Screen } from "@/components/Screen";
import { useAction } from "@/lib/api/useAction";
import type { Query } from "@/lib/api/useApiQuery";
import { type BillDraftRequest, useCreateBillDraft } from "@/lib/bills/queries";
import { usePaymentSource } from "@/lib/bills/usePaymentSource";

import { PaymentSourcePicker } from "./PaymentSourcePicker";

interface DraftFormScreenProps extends PropsWithChildren {
  query: Query<unknown>;
  /** Resolves to undefined while a field is invalid. Omitted when there is nothing to pay. */
  buildRequest?: () => Promise<BillDraftRequest | undefined>;
  /** Rendered below the payment source picker. */
  saveButton?: ReactNode;
}

/** The layout of every payment form: `children`, the source picker and the submit button. */
export function DraftFormScreen({
  query,
  buildRequest,
  saveButton,
  children,
}: DraftFormScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = usePaymentSource();
  const createDraft = useCreateBillDraft();
  const submission = useAction(
    async () => {
      const request = await buildRequest?.();
      if (!request) return;
      const draft = await createDraft({ ...request, ...source.requestFields });
      navigation.navigate("BillReview", { draftId: draft.id });
    },
    { changesData: false },
  );

  const footer = buildRequest && (
    <>
      <ErrorBanner error={submission.error} />
      <MoneyButton
        label={t("common.continue")}
        disabled={source.sourceId === undefined}
        isLoading={submission.isRunning}
        onPress={submission.run}
      />
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      {children}
      {buildRequest && <PaymentSourcePicker source={source} onChange={submission.clearError} />}
      {saveButton}
    </Screen>
  );
}
