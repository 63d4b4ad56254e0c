/** Paths whose responses do not depend on the user. They stay cached after sign-out. */
const PUBLIC_PATH_PATTERN = /^\/(configuration|rates|locations|branches|calculators)(\/|$)/;
export const PUBLIC_SCOPE = "public";

/**
 * Builds a cache key. A non-public key is scoped by `userId`, so that users never share cache
 * entries.
 */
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
