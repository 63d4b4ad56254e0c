export const PIN_LENGTH = 4;

// The second 0 follows 9 as it does on a keyboard.
const DIGIT_RUNS = ["01234567890", "09876543210"];

export function isWeakPin(pin: string): boolean {
  return new Set(pin).size === 1 || DIGIT_RUNS.some((run) => run.includes(pin));
}
