/** Paths whose answers are the same for everybody. They stay cached after sign-out. */
const PUBLIC_PATH_PATTERN = /^\/(configuration|rates|locations|branches|calculators)(\/|$)/;
export const PUBLIC_SCOPE = "public";

/** A customer's keys start with their user id, so no other user can be served from them. */
export function buildQueryKey(userId: string | undefined, path: string, params: object): string {
  const scope = PUBLIC_PATH_PATTERN.test(path) ? PUBLIC_SCOPE : (userId ?? "anonymous");
  return `${scope}|${path}|${JSON.stringify(params)}`;
}

export function isInScope(key: string, scope: string): boolean {
  return key.startsWith(`${scope}|`);
}

export function isPublicKey(key: unknown): boolean {
  return typeof key === "string" && isInScope(key, PUBLIC_SCOPE);
}

export function readKeyParams(key: string): object {
  return JSON.parse(key.slice(key.indexOf("|{") + 1));
}
