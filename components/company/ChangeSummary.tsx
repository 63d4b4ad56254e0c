import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { DetailList } from "@/components/DetailList";
import type { CompanyChange } from "@/lib/company/changes";
import { formatPhone } from "@/utils/phone";

import { DifferenceList } from "./DifferenceList";

/** Whom a change is about, and what it does. */
export function ChangeSummary({ change }: { change: CompanyChange }) {
  const { t } = useTranslation();
  const { user } = change;
  return (
    <>
      {user && change.canDecide && (
        <Banner
          icon="shield-checkmark-outline"
          message={t("company.changes.vouchNotice", { name: change.requesterName })}
        />
      )}
      {user && (
        <DetailList
          details={[
            { label: t("company.fields.name"), value: user.name },
            { label: t("company.fields.nationalId"), value: user.nationalId },
            { label: t("company.fields.phone"), value: formatPhone(user.phone) },
          ]}
        />
      )}
      <DifferenceList title={t("company.differences.title")} differences={change.differences} />
    </>
  );
}
