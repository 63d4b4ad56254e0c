import type { TFunction } from "i18next";

/** Translates `noun.verb`. An unknown action gets its noun's general wording, or the log's own. */
export function describeAction(action: string, t: TFunction): string {
  const [subject] = action.split(".");
  const keys = [`company.actions.${action}`, `company.actions.${subject}.other`];
  return t(keys, { defaultValue: t("company.activity.unknownAction") });
}
