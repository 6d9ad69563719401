import type { SqlValue } from '../ports/sql';

/** A `references` column holds another record's id, and reads as null once that record is gone. */
export type ColumnKind = 'plain' | 'flag' | 'json' | { references: string };
export type Row = Record<string, SqlValue>;

export const columnName = (field: string): string =>
  field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

export function toCell(kind: ColumnKind, value: unknown): SqlValue {
  if (value === null || value === undefined) return null;
  if (kind === 'flag') return value ? 1 : 0;
  return kind === 'json' ? JSON.stringify(value) : (value as SqlValue);
}

export function fromCell(kind: ColumnKind, cell: SqlValue): unknown {
  if (cell === null) return null;
  if (kind === 'flag') return cell === 1;
  return kind === 'json' ? JSON.parse(cell as string) : cell;
}

/** The stored id is left in place: sync may deliver a ride before its route. */
export function selectExpression(table: string, field: string, kind: ColumnKind): string {
  const column = `${table}.${columnName(field)}`;
  const value =
    typeof kind === 'object' ? `(SELECT id FROM ${kind.references} WHERE id = ${column})` : column;
  return `${value} AS "${field}"`;
}
