import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import type { Loan } from "@/lib/loans/queries";
import { useCapability } from "@/lib/policies/capabilities";

/** Prompts for automatic payment on the first active loan whose collection is `undecided`. */
export function CollectionQuestion({ loans }: { loans: Loan[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canDecide = useCapability("accept_financing");
  const loan = loans.find(
    ({ status, collectionStatus }) => status === "active" && collectionStatus === "undecided",
  );
  if (!loan || !canDecide) return null;
  return (
    <Banner
      icon="repeat-outline"
      message={t("loans.collection.question")}
      action={{
        label: t("loans.collection.choose"),
        onPress: () => navigation.navigate("LoanCollection", { loanId: loan.id }),
      }}
    />
  );
}
