/** Compares versions of the form `1.2.0` part by part. */
export function isOlderVersion(version: string, other: string): boolean {
  const parts = version.split(".").map(Number);
  const differences = other.split(".").map((part, index) => Number(part) - (parts[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}
