import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useUserPreview } from "@/lib/company/useUserPreview";
import { buildSubmission, type UserFormValues } from "@/lib/company/userForm";
import type { CompanyUser } from "@/lib/company/users";
import { useFormat } from "@/lib/i18n/useFormat";

import { WaitNotice } from "./WaitNotice";

interface NoticeProps {
  control: Control<UserFormValues>;
}

/** Warns, as the form is edited, if saving it would need approval. */
export function FormWaitNotice({ control, user }: NoticeProps & { user?: CompanyUser }) {
  const { language } = useFormat();
  const values = useWatch({ control }) as UserFormValues;
  const preview = useUserPreview(buildSubmission(user, values, language));
  return preview?.waitReasons.length ? <WaitNotice approverNames={preview.approverNames} /> : null;
}

/** Warns if no account has the grant that the role needs, because a role alone grants nothing. */
export function UnusedRoleNotice({ control }: NoticeProps) {
  const { t } = useTranslation();
  const [role, permissions] = useWatch({ control, name: ["role", "permissions"] });
  if (role === "viewer") return null;
  const flag = role === "approver" ? "canApprove" : "canInitiate";
  const isUsed = permissions.some((values) => values.canView && values[flag]);
  return isUsed ? null : <Banner message={t(`company.form.unusedRole.${flag}`)} />;
}
