import { useUser } from "@/lib/session/store";

/** Help is public, and offers only the screens that exist at this level. */
export function useAccessLevel(): "signedOut" | "passwordChange" | "signedIn" {
  const user = useUser();
  if (!user) return "signedOut";
  return user.mustChangePassword ? "passwordChange" : "signedIn";
}
