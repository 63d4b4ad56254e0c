import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { getDayRange, type StatementFilter } from "@/lib/accounts/statementFilter";
import { getData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useAction } from "@/lib/api/useAction";
import { useServices } from "@/lib/services";
import { shareCsv } from "@/lib/sharing";

const BYTE_ORDER_MARK = "\ufeff";

export type ActivityCategory = Schemas["ActivityCategory"];

export interface ActivityFilter {
  period?: StatementFilter["period"];
  userId?: string;
  category?: ActivityCategory;
}

export const ACTIVITY_CATEGORIES: ActivityCategory[] = [
  "payments",
  "approvals",
  "users",
  "sign_ins",
  "products",
];

export function buildActivityQuery({ period, userId, category }: ActivityFilter) {
  return { userId, category, ...(period && getDayRange({ period })) };
}

export function useActivityExport(filter: ActivityFilter) {
  const { t } = useTranslation();
  const { api, device } = useServices();
  return useAction(
    async () => {
      const params = { query: buildActivityQuery(filter) };
      const text = await getData(api.GET("/company/activity/export", { params, parseAs: "text" }));
      // Decoding a response may drop its byte order mark, which Excel needs.
      const content = text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
      await shareCsv(device, t("company.activity.fileName"), content);
    },
    { changesData: false },
  );
}

/** Translates `noun.verb`. An unknown action falls back to `noun.other`, then to a generic text. */
export function getActionLabel(action: string, t: TFunction): string {
  const [subject] = action.split(".");
  const keys = [`company.actions.${action}`, `company.actions.${subject}.other`];
  return t(keys, { defaultValue: t("company.activity.unknownAction") });
}
