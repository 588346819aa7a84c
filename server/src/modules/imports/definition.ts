import type { z } from 'zod';
import type { Context } from '../../context.ts';
import type { TableRow } from './spreadsheet/table.ts';

export type ImportTable = 'employees' | 'legalEntities' | 'clients' | 'properties' | 'equipment';
export type Values = Record<string, unknown>;
export type StoredRecord = Values & { id: string };

export interface KeyPart {
  field: string;
  /** The SQL function that both sides of the comparison pass through. An index on it must exist. */
  normalizer?: 'lower' | 'build_match_key' | 'build_registration_key';
}

export interface ImportColumn {
  field: string;
  header: string;
  aliases?: string[];
  hint?: string;
  /** Parses a filled cell. A new record needs the column unless the schema accepts undefined. */
  schema: z.ZodType;
  /** The value keeps its line breaks. */
  isMultiline?: boolean;
  /** A stored record ignores the cell. */
  isCreateOnly?: boolean;
  /** The cell only helps to find a linked record, and is not stored. */
  isLookupOnly?: boolean;
  /** A workbook drops these zeros from a cell that it stores as a number. */
  hasLeadingZeros?: boolean;
  link?: ImportLink;
}

/** A column whose cell names another record, and whose field stores that record's id. */
export interface ImportLink {
  /** The records that each row may mean, in the order of `rowValues`. */
  findCandidates(context: Context, rowValues: Values[]): Promise<StoredRecord[][]>;
  missingMessage: string;
  ambiguousMessage: string;
}

interface RowError {
  field: string | null;
  message: string;
}

export interface ImportRow extends TableRow {
  /** The parsed value of each valid cell. */
  values: Values;
  errors: RowError[];
  storedRecord?: StoredRecord;
  /** The row repeats an earlier row exactly. */
  isDuplicate?: boolean;
}

export interface WrittenRow extends ImportRow {
  recordId: string;
}

export interface ImportDefinition {
  table: ImportTable;
  title: string;
  recordName: string;
  key: KeyPart[];
  /** The fields that name a row in the report. */
  titleField: string;
  subtitleField: string;
  columns: ImportColumn[];
  /** Adds to the rows' `errors` for rules that span several cells or rows. */
  validateRows?(context: Context, rows: ImportRow[]): Promise<void> | void;
  /** Runs in the transaction, for each batch of created or updated records. */
  onBatchWritten?(context: Context, rows: WrittenRow[]): Promise<void>;
}

export function isRequiredColumn({ schema }: ImportColumn): boolean {
  return !schema.safeParse(undefined).success;
}

export function isKeyColumn({ key }: ImportDefinition, { field }: ImportColumn): boolean {
  return key.some((part) => part.field === field);
}
