import { formatWithMask } from 'react-native-mask-input';

import type { PostalCodeRules } from '../types';

const SEPARATORS = ['-', ' '];
const MASK_PATTERNS: Record<string, RegExp> = { '9': /\d/, A: /[A-Z]/, '*': /[A-Z\d]/ };
const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes the digits of every script consecutively, from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

function compactCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
}

function removePrefix(code: string, prefix: string): string {
  return code.startsWith(prefix) ? code.slice(prefix.length) : code;
}

function insertSeparator(code: string, separator: string, index: number): string {
  return code.slice(0, index) + separator + code.slice(index);
}

/** Returns `code` separated like each of `examples`, then unseparated, then at every index. */
function listSpellings(code: string, examples: string[]): string[] {
  const exampleSuffixes = examples.flatMap((example) => example.match(/[ -]\w+$/) ?? []);
  const innerIndexes = Array.from(code.slice(1), (_, index) => index + 1);
  return [
    ...exampleSuffixes.map((suffix) => insertSeparator(code, suffix.charAt(0), 1 - suffix.length)),
    code,
    ...SEPARATORS.flatMap((separator) =>
      innerIndexes.map((index) => insertSeparator(code, separator, index)),
    ),
  ];
}

/**
 * Returns `text` as its country writes it, or null if no spelling of it is valid.
 * Case, separators, the script of the digits and a country prefix do not affect the result.
 */
export function normalizePostalCode(
  text: string,
  countryCode: string,
  { pattern, examples, prefix }: PostalCodeRules,
): string | null {
  const code = compactCode(text);
  const variants = [code, removePrefix(code, compactCode(prefix)), removePrefix(code, countryCode)];
  if (examples.every((example) => example.startsWith(countryCode))) {
    variants.push(countryCode + code);
  }
  const validCode = new RegExp(pattern);
  const spellings = variants.flatMap((variant) => listSpellings(variant, examples));
  return spellings.find((spelling) => validCode.test(spelling)) ?? null;
}

/**
 * Formats `text` with `mask` while it is typed. Text that does not fit is kept for validation to
 * report, because dropping a character could turn a mistyped code into a valid, wrong one.
 */
export function applyPostalCodeMask(text: string, mask: string | null): string {
  if (mask === null) return text;
  const code = compactCode(text);
  const { masked, unmasked } = formatWithMask({
    text: code,
    mask: Array.from(mask, (symbol) => MASK_PATTERNS[symbol] ?? symbol),
  });
  return unmasked === code ? masked : text;
}

export function isNumericMask(mask: string | null): boolean {
  return mask !== null && !/[A*]/.test(mask);
}
