/** Validates the API_URL that the app was built with. */
export function requireApiUrl(apiUrl: unknown): string {
  if (typeof apiUrl !== "string" || !apiUrl.startsWith("https://")) {
    throw new Error(`API_URL must start with https://, received apiUrl=${String(apiUrl)}`);
  }
  return apiUrl;
}
