import { isPlainObject } from 'es-toolkit/predicate';
import { z } from 'zod';
import type { RecordData } from '../../sync';
import type { RowReader } from '../import/row-reader';
import { readTime } from '../readers/read-date';
import { escapeText, unescapeText } from './spreadsheet-text';

const VALUE_SEPARATOR = ' ';

export type Cell = [heading: string, text: string];

function listFields(schema: z.ZodObject): { name: string; type: unknown; isOptional: boolean }[] {
  return Object.entries<unknown>(schema.shape).map(([name, type]) =>
    type instanceof z.ZodOptional
      ? { name, type: type.unwrap(), isOptional: true }
      : { name, type, isOptional: false },
  );
}

function getItemSchema(type: unknown): z.ZodObject | undefined {
  return type instanceof z.ZodArray && type.element instanceof z.ZodObject
    ? type.element
    : undefined;
}

function encodeValue(type: unknown, value: unknown): string {
  if (Array.isArray(value)) return value.join(VALUE_SEPARATOR);
  if (typeof value === 'string') return type instanceof z.ZodString ? escapeText(value) : value;
  return value === undefined ? '' : JSON.stringify(value);
}

/** One cell for each leaf of `schema`, headed by its path. A list gives its item at `itemIndex`. */
export function encodeCells(
  schema: z.ZodObject,
  fields: RecordData | undefined,
  { prefix = '', itemIndex = 0 } = {},
): Cell[] {
  return listFields(schema).flatMap(({ name, type }): Cell[] => {
    const value = fields?.[name];
    const nested = { prefix: `${prefix}${name}.` };
    const itemSchema = getItemSchema(type);
    if (itemSchema)
      return encodeCells(itemSchema, (value as RecordData[] | undefined)?.[itemIndex], nested);
    if (type instanceof z.ZodObject)
      return encodeCells(type, value as RecordData | undefined, nested);
    return [[prefix + name, encodeValue(type, value)]];
  });
}

/** Also accepts the spellings that a spreadsheet gives dates, times and truth values on saving. */
function decodeValue(type: unknown, row: RowReader, heading: string): unknown {
  const text = row.getText(heading);
  if (type instanceof z.ZodArray) {
    const values = text.split(VALUE_SEPARATOR).filter(Boolean);
    return type.element instanceof z.ZodNumber ? values.map(Number) : values;
  }
  if (text === '') return undefined;
  if (type instanceof z.ZodNumber || type instanceof z.ZodLiteral) return row.getNumber(heading);
  if (type instanceof z.ZodBoolean) return z.stringbool().safeParse(text).data ?? text;
  if (type instanceof z.ZodISODate) return row.parseTime(text).day;
  if (type instanceof z.ZodISOTime) return readTime(text)?.slice(0, 5) ?? text;
  if (type instanceof z.ZodISODateTime)
    return type.safeParse(text).data ?? row.parseTime(text).timestamp;
  return unescapeText(text);
}

function hasValue(value: unknown): boolean {
  return isPlainObject(value) ? Object.values(value).some(hasValue) : value !== undefined;
}

/** The inverse of `encodeCells`. A list holds the row's one item, or none. */
export function decodeCells(schema: z.ZodObject, row: RowReader, prefix = ''): RecordData {
  const fields: RecordData = {};
  for (const { name, type, isOptional } of listFields(schema)) {
    const itemSchema = getItemSchema(type);
    if (itemSchema) {
      fields[name] = [decodeCells(itemSchema, row, `${prefix}${name}.`)].filter(hasValue);
    } else if (type instanceof z.ZodObject) {
      const nested = decodeCells(type, row, `${prefix}${name}.`);
      if (!isOptional || hasValue(nested)) fields[name] = nested;
    } else {
      fields[name] = decodeValue(type, row, prefix + name);
    }
  }
  return fields;
}
