const PASSWORD_LENGTH = 6;
const SEQUENCES = ["012345678901234", "987654321098765"];

/** Checks the rules that need no personal data. The server checks these and the others. */
export function checkPasswordRules(password: string) {
  const length = password.length === PASSWORD_LENGTH;
  return {
    length,
    notRepeated: length && !/^(.{2,3})\1+$/.test(password),
    notSequential: length && !SEQUENCES.some((sequence) => sequence.includes(password)),
  };
}
