const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,\s]\d{3})+$/;

/** Parses typed text with a decimal comma or point. Returns NaN for anything else. */
export function parseDecimal(text: string): number {
  const normalized = text.normalize('NFKC').trim();
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized.replace(',', '.')) : NaN;
}

/** For quantities displayed without decimals, where `1,200` means 1200 and not 1.2. */
export function parseGroupedNumber(text: string): number {
  const trimmed = text.trim();
  return parseDecimal(GROUPED_INTEGER_PATTERN.test(trimmed) ? trimmed.replace(/\D/g, '') : trimmed);
}
