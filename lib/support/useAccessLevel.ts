import { useUser } from "@/lib/session/store";

/** Returns the session's access level, so that Help links only to screens registered for it. */
export function useAccessLevel(): "signedOut" | "passwordChange" | "signedIn" {
  const user = useUser();
  if (!user) return "signedOut";
  return user.mustChangePassword ? "passwordChange" : "signedIn";
}
