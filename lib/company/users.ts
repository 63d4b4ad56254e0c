import type { Schemas } from "@/lib/api/types";
import { type Query, useApiQuery } from "@/lib/api/useApiQuery";
import type { Tone } from "@/styles/theme";

export type CompanyUser = Schemas["CompanyUserResponse"];
export type PermissionGrant = Schemas["PermissionGrant"];
export type Role = Schemas["Role"];

export const ROLES: Role[] = ["viewer", "maker", "approver", "admin"];

export const ROLE_TONES: Record<Role, Tone> = {
  viewer: "olive",
  maker: "primary",
  approver: "info",
  admin: "purple",
};

type Grants = Record<"canInitiate" | "canApprove", boolean>;

/** Which switches the form offers for a role. The server drops any other grant. */
export const ROLE_GRANTS: Record<Role, Grants> = {
  viewer: { canInitiate: false, canApprove: false },
  maker: { canInitiate: true, canApprove: false },
  approver: { canInitiate: true, canApprove: true },
  admin: { canInitiate: true, canApprove: true },
};

/**
 * The grants that are preselected for a role. An approver does not get `canInitiate` by default.
 */
export const DEFAULT_GRANTS: Record<Role, Grants> = {
  ...ROLE_GRANTS,
  approver: { canInitiate: false, canApprove: true },
};

export function useCompanyUsers(): Query<CompanyUser[]> {
  const query = useApiQuery("/company/users", {});
  return { ...query, data: query.data?.items };
}

export function useCompanyUser(userId: string): Query<CompanyUser> {
  return useApiQuery("/company/users/{id}", { path: { id: userId } });
}

/** Excludes viewers, because being unconfirmed restricts only paying and approving. */
export function isUnconfirmedSigner(user: CompanyUser): boolean {
  return !user.isConfirmed && user.role !== "viewer";
}
