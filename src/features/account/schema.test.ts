import { handleSchema } from './schema';

test.each([' @Maya ', '@ maya', 'ＭＡＹＡ'])('normalizes the handle %j', (text) => {
  expect(handleSchema.parse(text)).toBe('maya');
});

test.each(['ab', 'a'.repeat(31), 'maya l', '-maya', 'maya_', 'māya'])(
  'refuses the handle %j',
  (text) => {
    expect(handleSchema.safeParse(text).success).toBe(false);
  },
);
