import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { DetailList } from "@/components/DetailList";
import { MoneyCodeStep } from "@/components/MoneyCodeStep";
import type { Account, OtpProof } from "@/lib/api/types";
import { usePrimeQuery } from "@/lib/api/useApiQuery";
import {
  isStaleError,
  requestUserChallenge,
  saveUser,
  type UserAttempt,
  type UserSubmissionFlow,
} from "@/lib/company/useUserSubmission";
import type { CompanyUser } from "@/lib/company/users";
import { useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { useStepBack } from "@/lib/navigation";
import { useApi } from "@/lib/services";
import { formatPhone } from "@/utils/phone";

import { PermissionList } from "./PermissionList";
import { WaitNotice } from "./WaitNotice";

interface UserCodeStepProps {
  flow: UserSubmissionFlow;
  attempt: UserAttempt;
  /** The stored name of an existing user. The signing text contains it, not the typed name. */
  storedName?: string;
  accounts: Account[];
  onSaved: (user: CompanyUser) => void;
}

export function UserCodeStep({ flow, attempt, storedName, accounts, onSaved }: UserCodeStepProps) {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  const action = useMoneyAction({
    subject: { resultScreen: { name: "CompanyUserDetail", idParameter: "userId" } },
    send: (header, proof: OtpProof) => saveUser(api, attempt.submission, header, proof),
    onSuccess: (user) => {
      primeQuery("/company/users/{id}", { path: { id: user.id } }, user);
      flow.leaveStep();
      onSaved(user);
    },
  });
  // Normalised as on the server, so that it matches the signing text.
  const typedName = attempt.submission.body.name.normalize().trim().replace(/\s+/g, " ");
  useStepBack(action.status === "idle", flow.leaveStep);

  const showStaleStep = useEffectEvent(flow.showStaleStep);
  useEffect(() => {
    if (isStaleError(action.error)) showStaleStep();
  }, [action.error]);

  return (
    <MoneyCodeStep
      action={action}
      subjectKey={attempt.key}
      reviewed={{ recipient: storedName ?? typedName }}
      requestChallenge={() => requestUserChallenge(api, attempt.submission)}
    >
      <AttemptSummary attempt={attempt} accounts={accounts} onChange={flow.leaveStep} />
    </MoneyCodeStep>
  );
}

interface AttemptSummaryProps extends Pick<UserCodeStepProps, "attempt" | "accounts"> {
  onChange: () => void;
}

function AttemptSummary({ attempt, accounts, onChange }: AttemptSummaryProps) {
  const { t } = useTranslation();
  const { userId, body } = attempt.submission;
  const { waitReasons, approverNames, becomesUnconfirmed, waitingPayments } = attempt.preview;
  const [waitReason] = waitReasons;
  const change = userId === undefined ? undefined : body;
  const isActive = change?.isActive ?? true;
  const takenOverCount = change?.takeOverIds?.length ?? 0;
  const formatCount = (count: number) => count > 0 && t("company.waiting.count", { count });

  return (
    <>
      {waitReason && (
        <WaitNotice approverNames={approverNames} reason={t(`company.waitReasons.${waitReason}`)} />
      )}
      {becomesUnconfirmed && body.role !== "viewer" && (
        <Banner message={t("company.form.unconfirmedNotice")} />
      )}
      {change?.confirmsIdentity && !waitReason && (
        <Banner message={t("company.detail.confirmationNotice")} />
      )}
      {isActive && body.permissions.length === 0 && (
        <Banner
          tone="warning"
          message={t("company.form.noAccountWarning")}
          action={{ label: t("common.change"), onPress: onChange }}
        />
      )}
      <DetailList
        details={[
          { label: t("company.fields.name"), value: body.name },
          { label: t("company.fields.nationalId"), value: userId === undefined && body.nationalId },
          { label: t("company.fields.phone"), value: formatPhone(body.phone) },
          { label: t("company.fields.role"), value: t(`common.roles.${body.role}`) },
          {
            label: t("company.differences.fields.can_view_salaries"),
            value: body.canViewSalaries && t("company.differences.values.true"),
          },
          {
            label: t("company.fields.access"),
            value:
              !isActive &&
              t(waitReason ? "company.detail.willCloseLater" : "company.detail.willClose"),
            color: "negative",
          },
          {
            label: t("company.waiting.stopped"),
            value: formatCount(waitingPayments.length - takenOverCount),
            color: "negative",
          },
          { label: t("company.waiting.takenOver"), value: formatCount(takenOverCount) },
        ]}
      />
      {isActive && <PermissionList grants={body.permissions} accounts={accounts} />}
    </>
  );
}
