const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
// Hebrew, Arabic, the Indic scripts, Lao, Tibetan, Myanmar and Khmer.
const COMPLEX_SCRIPT_CHARACTER = /[\u0590-\u0DFF\u0E80-\u109F\u1780-\u17FF]/;

/** Replaces tabs and every kind of line break as the server does before it prints. */
export function normalizeMessage(message: string): string {
  return message.replace(/\t/g, ' ').replace(LINE_BREAK, '\n');
}

/** Returns the direction of the first letter, which sets the direction of a printed line. */
export function isRightToLeft(line: string): boolean {
  return RIGHT_TO_LEFT_CHARACTER.test(line.match(LETTER)?.[0] ?? '');
}

/** Returns whether the letters of `text` lose their shape or order when placed one by one. */
export function hasComplexScript(text: string): boolean {
  return COMPLEX_SCRIPT_CHARACTER.test(text);
}

/** Formats YYYY-MM-DD as 1 May 2024. The printed postmark is English in every locale. */
export function formatPostmarkDate(localDate: string): string {
  const [, day, month, year] = new Date(localDate).toUTCString().split(' ');
  return `${Number(day)} ${month} ${year}`;
}
