/**
 * Upper-cases a serial, and maps the `İ` of a Turkish keyboard to `I`, because serials are ASCII.
 */
export function formatIdCardSerial(text: string): string {
  return text.replace(/\s/g, "").toUpperCase().replace(/İ/g, "I");
}

export function validateIdCardSerial(serial: string): boolean {
  return /^[A-Z][0-9]{2}[A-Z][0-9]{5}$/.test(serial);
}
