export const NATIONAL_ID_LENGTH = 11;

export function validateNationalId(text: string): boolean {
  if (!/^[1-9][0-9]{10}$/.test(text)) return false;
  const sumDigits = (indexes: number[]) =>
    indexes.reduce((sum, index) => sum + Number(text[index]), 0);
  const oddSum = sumDigits([0, 2, 4, 6, 8]);
  const evenSum = sumDigits([1, 3, 5, 7]);
  // Adding 9 × evenSum equals subtracting it modulo 10, and keeps the operand of `%` non-negative.
  const tenthDigit = (7 * oddSum + 9 * evenSum) % 10;
  const eleventhDigit = (oddSum + evenSum + tenthDigit) % 10;
  return text.endsWith(`${tenthDigit}${eleventhDigit}`);
}
