import { useEffect } from "react";

import { useRefreshCustomerData } from "@/lib/api/refresh";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useIsOffline } from "@/lib/network";
import { usePreferences } from "@/lib/preferences";
import { useApi } from "@/lib/services";
import { useSessionStore } from "@/lib/session/store";

const ROLE_REFRESH_MILLISECONDS = 60_000;

/** Refreshes the session's user, such as after a role change, and saves a changed language. */
export function useUserSync(): void {
  const api = useApi();
  const refreshCustomerData = useRefreshCustomerData();
  const isOffline = useIsOffline();
  const updateUser = useSessionStore((state) => state.updateUser);
  const savedLanguage = useSessionStore((state) => state.session?.user.lang);
  const lang = usePreferences((state) => (state.isLanguageUnsaved ? state.language : undefined));
  const isCorporate = useSessionStore((state) => state.session?.user.kind === "corporate");
  const refreshInterval = isCorporate ? ROLE_REFRESH_MILLISECONDS : 0;
  useApiQuery("/auth/user", {}, { onSuccess: updateUser, refreshInterval });

  useEffect(() => {
    if (lang && lang === savedLanguage) usePreferences.setState({ isLanguageUnsaved: false });
    if (isOffline || !lang || !savedLanguage || lang === savedLanguage) return;
    // After a failure the languages still differ, so the next connection or launch tries again.
    api.PATCH("/profile", { body: { lang } }).then(refreshCustomerData, () => undefined);
  }, [api, isOffline, lang, savedLanguage, refreshCustomerData]);
}
