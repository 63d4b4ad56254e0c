export const PIN_LENGTH = 4;

// The digit sequences include `90` and `09`, because 9 and 0 are adjacent on a keyboard.
const DIGIT_RUNS = ["01234567890", "09876543210"];

export function isWeakPin(pin: string): boolean {
  return new Set(pin).size === 1 || DIGIT_RUNS.some((run) => run.includes(pin));
}
