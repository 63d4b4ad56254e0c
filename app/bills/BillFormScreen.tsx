import { useState } from "react";

import type { ScreenProps } from "@/app/navigation/definitions";
import { AmountForm } from "@/components/bills/AmountForm";
import { BillerHeader } from "@/components/bills/BillerHeader";
import { DraftFormScreen } from "@/components/bills/DraftFormScreen";
import { OpenBills } from "@/components/bills/OpenBills";
import { QueryScreen } from "@/components/bills/QueryScreen";
import { SaveSubscriptionButton } from "@/components/bills/SaveSubscriptionButton";
import { useSubscriber } from "@/lib/bills/queries";

export function BillFormScreen({ route }: ScreenProps<"BillForm">) {
  const { billerId, subscriberNumber } = route.params;
  const query = useSubscriber({ billerId, subscriberNumber });
  const [chosenNumber, setChosenNumber] = useState(route.params.billNumber);
  if (!query.data) return <QueryScreen query={query} />;

  const { biller, maskedHolderName, bills } = query.data;
  const header = (
    <BillerHeader
      category={biller.category}
      title={biller.name}
      captions={[maskedHolderName, subscriberNumber]}
    />
  );
  const saveButton = (
    <SaveSubscriptionButton
      billerId={billerId}
      billerName={biller.name}
      subscriberNumber={subscriberNumber}
    />
  );
  if (biller.kind === "top_up") {
    return (
      <AmountForm
        query={query}
        biller={biller}
        subscriberNumber={subscriberNumber}
        saveButton={saveButton}
      >
        {header}
      </AmountForm>
    );
  }

  const payableNumbers = bills.filter((bill) => !bill.paymentId).map((bill) => bill.billNumber);
  const billNumber = payableNumbers.find((number) => number === chosenNumber) ?? payableNumbers[0];
  const buildRequest = async () => ({ billerId, subscriberNumber, billNumber, isZakat: false });
  return (
    <DraftFormScreen
      query={query}
      buildRequest={billNumber === undefined ? undefined : buildRequest}
      saveButton={saveButton}
    >
      {header}
      <OpenBills bills={bills} selectedNumber={billNumber} onSelect={setChosenNumber} />
    </DraftFormScreen>
  );
}
