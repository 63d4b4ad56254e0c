/** A Turkish keyboard's capital of `i` is `İ`, which no serial has. */
export function formatIdCardSerial(text: string): string {
  return text.replace(/\s/g, "").toUpperCase().replace(/İ/g, "I");
}

export function validateIdCardSerial(serial: string): boolean {
  return /^[A-Z][0-9]{2}[A-Z][0-9]{5}$/.test(serial);
}

export function validatePhone(text: string): boolean {
  return /^(\+?90)?0?5[0-9]{9}$/.test(text.replace(/[\s()\-.]/g, ""));
}
