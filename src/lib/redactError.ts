const STACK_FRAME_PATTERN = /^\s+at /;
const ERROR_CODE_PATTERN = /^[A-Za-z_]+$/;

/**
 * Returns a copy of `error` with only its name, its symbolic code and its stack frames.
 * A message can quote a token, a sign-in code or a postal address, and no pattern finds them all.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`thrown value of type ${typeof error}`);
  const code = 'code' in error ? String(error.code) : '';
  const summary = ERROR_CODE_PATTERN.test(code) ? `${error.name}: ${code}` : error.name;
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  return Object.assign(new Error(summary), { stack: [summary, ...frames].join('\n') });
}
