import type { Account } from "@/lib/api/types";
import { parseAmount } from "@/utils/amountInput";
import { formatNumber } from "@/utils/money";
import { formatPhone } from "@/utils/phone";
import type { Language } from "@/utils/text";

import type { UserSubmission } from "./useUserSubmission";
import { type CompanyUser, type PermissionGrant, type Role, ROLE_GRANTS } from "./users";

interface PermissionValues {
  accountId: string;
  canView: boolean;
  canInitiate: boolean;
  canApprove: boolean;
  transactionLimit: string;
  dailyLimit: string;
  approvalLimit: string;
}

export interface UserFormValues {
  nationalId: string;
  idCardSerial: string;
  name: string;
  phone: string;
  role: Role;
  canViewSalaries: boolean;
  /** One entry for each account, in the accounts' order. */
  permissions: PermissionValues[];
}

export function buildFormValues(
  user: CompanyUser | undefined,
  accounts: Account[],
  language: Language,
): UserFormValues {
  const formatLimit = (limit?: string | null) => (limit ? formatNumber(limit, language) : "");
  return {
    nationalId: user?.nationalId ?? "",
    idCardSerial: "",
    name: user?.name ?? "",
    phone: user ? formatPhone(user.phone) : "",
    role: user?.role ?? "viewer",
    canViewSalaries: user?.canViewSalaries ?? false,
    permissions: accounts.map(({ id, perTxLimit: ownLimit }) => {
      const permission = user?.permissions.find((item) => item.accountId === id);
      return {
        accountId: id,
        canView: permission !== undefined,
        canInitiate: permission?.canInitiate ?? false,
        canApprove: permission?.canApprove ?? false,
        transactionLimit: permission?.canInitiate ? formatLimit(permission.perTxLimit) : "",
        dailyLimit: formatLimit(permission?.dailyLimit),
        // The default for a new approver is the highest limit that the admin can grant alone.
        approvalLimit: formatLimit(permission?.canApprove ? permission.approvalLimit : ownLimit),
      };
    }),
  };
}

export function buildSubmission(
  user: CompanyUser | undefined,
  { nationalId, idCardSerial, name, phone, role, canViewSalaries, permissions }: UserFormValues,
  language: Language,
): UserSubmission {
  const grants = permissions
    .filter((values) => values.canView)
    .map((values) => buildGrant(values, role, language));
  // An account opened since the form's list was fetched must not lose its permission.
  const unlistedGrants = (user?.permissions ?? []).filter(
    ({ accountId }) => !permissions.some((values) => values.accountId === accountId),
  );
  const body = { name, phone, role, canViewSalaries, permissions: [...grants, ...unlistedGrants] };
  if (!user) return { body: { ...body, nationalId, idCardSerial } };
  return {
    userId: user.id,
    body: {
      ...body,
      idCardSerial: idCardSerial.trim() || undefined,
      isActive: user.isActive,
      version: user.version,
    },
  };
}

function buildGrant(values: PermissionValues, role: Role, language: Language): PermissionGrant {
  const canInitiate = values.canInitiate && ROLE_GRANTS[role].canInitiate;
  const canApprove = values.canApprove && ROLE_GRANTS[role].canApprove;
  const parseLimit = (text: string) => (canInitiate ? parseAmount(text, language) : null);
  return {
    accountId: values.accountId,
    canInitiate,
    canApprove,
    perTxLimit: parseLimit(values.transactionLimit) ?? "0.00",
    dailyLimit: parseLimit(values.dailyLimit),
    approvalLimit: canApprove ? parseAmount(values.approvalLimit, language) : null,
  };
}
