import type { TFunction } from "i18next";

import type { Schemas } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";
import { useCapability } from "@/lib/policies/capabilities";

export type CompanyChange = Schemas["CompanyChangeResponse"];
export type ChangeDecision = Schemas["ChangeChallengeRequest"]["decision"];
export type SigningRule = Schemas["SigningRuleResponse"];

/** Sends no request unless the user has the `manage_users` capability. */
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

/** Joins the names, as in `Murat Demir or Ece Şahin`. Returns the bank's name for an empty list. */
export function formatApprovers(approverNames: string[], t: TFunction): string {
  return approverNames.join(t("company.changes.or")) || t("company.activity.bank");
}
