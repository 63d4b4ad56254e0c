import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { DetailList } from "@/components/DetailList";
import { OtpStep } from "@/components/OtpStep";
import type { Account } from "@/lib/api/types";
import {
  requestUserChallenge,
  type UserAttempt,
  type useUserSubmission,
} from "@/lib/company/useUserSubmission";
import { useStepBack } from "@/lib/navigation";
import { useApi } from "@/lib/services";
import { formatPhone } from "@/utils/phone";

import { PermissionList } from "./PermissionList";

interface UserCodeStepProps {
  flow: ReturnType<typeof useUserSubmission>;
  attempt: UserAttempt;
  accounts: Account[];
}

export function UserCodeStep({ flow, attempt, accounts }: UserCodeStepProps) {
  const { t } = useTranslation();
  const api = useApi();
  const { userId, body } = attempt.submission;
  const isActive = userId === undefined || body.isActive;
  useStepBack(true, flow.leaveCodeStep);

  return (
    <OtpStep
      subjectKey={attempt.key}
      requestChallenge={() => requestUserChallenge(api, attempt.submission)}
      onSubmit={(proof) => flow.saving.run(attempt, proof)}
      error={flow.saving.error}
    >
      {isActive && body.permissions.length === 0 && (
        <Banner
          tone="warning"
          message={t("company.form.noAccountWarning")}
          action={{ label: t("common.change"), onPress: flow.leaveCodeStep }}
        />
      )}
      <DetailList
        details={[
          { label: t("company.fields.name"), value: body.name },
          { label: t("company.fields.nationalId"), value: userId === undefined && body.nationalId },
          { label: t("company.fields.phone"), value: formatPhone(body.phone) },
          { label: t("company.fields.role"), value: t(`common.roles.${body.role}`) },
          {
            label: t("company.fields.access"),
            value: !isActive && t("company.detail.willClose"),
            color: "negative",
          },
        ]}
      />
      {isActive && <PermissionList grants={body.permissions} accounts={accounts} />}
    </OtpStep>
  );
}
