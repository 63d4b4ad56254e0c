import type { ColumnField, ColumnIndexes, FileLayout } from "./useFileUpload";

export const REQUIRED_FIELDS: ColumnField[] = ["name", "iban", "amount"];
export const OPTIONAL_FIELDS: ColumnField[] = ["middle_name", "surname", "currency", "description"];

/** Index 0 is `A` and 26 is `AA`, as in a spreadsheet. */
function getColumnLetter(index: number): string {
  const prefix = index < 26 ? "" : getColumnLetter(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode(65 + (index % 26));
}

export function getColumnName({ index, heading }: { index: number; heading: string }): string {
  return [getColumnLetter(index), heading].filter(Boolean).join(" · ");
}

export function getSuggestedColumns({ columns }: FileLayout): ColumnIndexes {
  return Object.fromEntries(columns.flatMap(({ field, index }) => (field ? [[field, index]] : [])));
}

/** Assigns the column `index` to `field`, and unassigns it from any other field. */
export function assignColumn(
  columns: ColumnIndexes,
  field: ColumnField,
  index: number | undefined,
): ColumnIndexes {
  const others = Object.entries(columns).filter(([, otherIndex]) => otherIndex !== index);
  return { ...Object.fromEntries(others), [field]: index };
}
