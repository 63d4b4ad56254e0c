import type { TFunction } from "i18next";

import type { Schemas } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";
import { useCapability } from "@/lib/policies/capabilities";

export type CompanyChange = Schemas["CompanyChangeResponse"];
export type ChangeDecision = Schemas["ChangeChallengeRequest"]["decision"];
export type SigningRule = Schemas["SigningRuleResponse"];

/** Reads nothing for a user who is not an admin. */
export function usePendingChanges(): Query<CompanyChange[]> {
  const query = useApiQuery("/company/changes", useCapability("manage_users") ? {} : null);
  return { ...query, data: query.data?.items };
}

export function useCompanyChange(changeId: string): Query<CompanyChange> {
  return useApiQuery("/company/changes/{id}", { path: { id: changeId } });
}

export function useSigningRules(): Query<SigningRule[]> {
  const query = useApiQuery("/company/signing-rules", {});
  return { ...query, data: query.data?.items };
}

export function getChangeTitle({ user }: CompanyChange, t: TFunction): string {
  if (!user) return t("company.changes.rule");
  return user.isNew ? t("company.changes.newUser", { name: user.name }) : user.name;
}

/** Such as `Murat Demir or Ece Şahin`. Without any admin, the bank decides. */
export function formatApprovers(approverNames: string[], t: TFunction): string {
  return approverNames.join(t("company.changes.or")) || t("company.activity.bank");
}
