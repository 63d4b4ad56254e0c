import Constants from "expo-constants";

import type { Schemas } from "./types";
import { useApiQuery } from "./useApiQuery";

export function useConfiguration(): Omit<Schemas["ConfigurationResponse"], "bankCode"> {
  const { data } = useApiQuery("/configuration", {}, { revalidateOnFocus: false });
  return data ?? Constants.expoConfig?.extra?.defaultConfiguration;
}
