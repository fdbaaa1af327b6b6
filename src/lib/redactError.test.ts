import { AppError } from './errors';
import { redactError } from './redactError';

test.each(['Bearer c2VjcmV0', 'code 493817', 'ana@example.com', 'Ana\n    at 12 Rua Augusta'])(
  'omits the message %j from the message and the stack',
  (privateText) => {
    const { message, stack } = redactError(new Error(privateText));

    expect(message + stack).not.toContain(privateText.slice(-6));
  },
);

test('keeps a symbolic code', () => {
  expect(redactError(new AppError('trip_full', 'private')).message).toBe('Error: trip_full');
});

test('omits a numeric code', () => {
  expect(redactError(Object.assign(new Error(), { code: '493817' })).message).toBe('Error');
});

test('keeps the stack frames', () => {
  expect(redactError(new Error('private')).stack).toContain('redactError.test.ts');
});

test('describes a thrown value only by its type', () => {
  expect(redactError('ana@example.com').message).toBe('thrown value of type string');
});
