import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useLoans } from "@/lib/loans/queries";

/** Warns a customer with an overdue loan that the server will reject a new application. */
export function ArrearsNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasArrears = useLoans().data?.some((loan) => loan.isOverdue);
  if (!hasArrears) return null;
  return (
    <Banner
      tone="warning"
      message={t("financing.errors.financing_in_arrears")}
      action={{
        label: t("financing.form.showArrears"),
        onPress: () => navigation.navigate("Loans"),
      }}
    />
  );
}
