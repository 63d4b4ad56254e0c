import type { tr } from "./tr";

export const en: typeof tr = {
  errors: {},
};
