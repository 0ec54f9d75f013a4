const DIGIT_PATTERN = /\p{Nd}/u;
const ARABIC_SEPARATORS: Partial<Record<string, string>> = { '٫': '.', '،': ',', '٬': "'" };
const DIRECTION_MARK_PATTERN = /[\u061C\u200E\u200F]/g;

/** Unicode lists the ten digits of every script consecutively, from zero. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let value = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - value - 1))) value += 1;
  return String(value % 10);
}

/** Converts digits and separators to ASCII. A phone's number pad types those of its own language. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(DIRECTION_MARK_PATTERN, '')
    .replace(/\P{ASCII}/gu, (character) =>
      DIGIT_PATTERN.test(character)
        ? toAsciiDigit(character)
        : (ARABIC_SEPARATORS[character] ?? character),
    );
}
