// A spreadsheet would evaluate these, or convert them to a number, a date or a truth value.
// A leading apostrophe is escaped too, so that unescaping is exact.
const NEEDS_ESCAPE_PATTERN = /^[=+\-@＝＋－＠\t\r']|^[\d.][\d\s.,:/%e+-]*$|^(true|false)$/i;

/** Keeps `text` literal in a spreadsheet by prefixing an apostrophe where one is needed. */
export function escapeText(text: string): string {
  return NEEDS_ESCAPE_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeText(cell: string): string {
  return cell.startsWith("'") && NEEDS_ESCAPE_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}
