import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { DetailList } from "@/components/DetailList";
import type { CompanyChange } from "@/lib/company/changes";
import { formatPhone } from "@/utils/phone";

import { DifferenceList } from "./DifferenceList";

/** Shows a change's differences and the user whom it affects. */
export function ChangeSummary({
  change,
  isRejecting,
}: {
  change: CompanyChange;
  isRejecting?: boolean;
}) {
  const { t } = useTranslation();
  const { user, differences } = change;
  const confirmsIdentity =
    user?.isNew || differences.some(({ field }) => field === "phone" || field === "is_confirmed");
  const identity = user && (
    <DetailList
      details={[
        { label: t("company.fields.name"), value: user.name },
        { label: t("company.fields.nationalId"), value: user.nationalId },
        { label: t("company.fields.phone"), value: formatPhone(user.phone) },
      ]}
    />
  );
  return (
    <>
      {confirmsIdentity && change.canDecide && !isRejecting && (
        <Banner
          icon="shield-checkmark-outline"
          message={t("company.changes.vouchNotice", { name: change.requesterName })}
        />
      )}
      {confirmsIdentity && identity}
      <DifferenceList title={t("company.differences.title")} differences={differences} />
      {!confirmsIdentity && identity}
    </>
  );
}
