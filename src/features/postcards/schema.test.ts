import { testServer } from '@dev/jest/testPhone';
import { SAMPLE_CONTENT } from '@dev/testing/serverPostcards';

import { createFormValidator } from '@/shared/utils/validation';

import postalCodeCases from '../../../server/tests/postcards/postal_code_cases.json';
import { createStepSchema } from './schema';
import { applyPostalCodeMask, normalizePostalCode } from './utils/postalCodes';

let countries;

beforeAll(async () => {
  const response = await fetch(`${testServer.apiUrl}/postcards/address-rules`);
  ({ countries } = await response.json());
});

function checkStep(step, fields) {
  const content = { ...SAMPLE_CONTENT, region: 'Region', ...fields };
  const rules = countries.find((country) => country.countryCode === content.countryCode);
  const schema = createStepSchema(step, rules);
  return { values: schema.safeParse(content).data, errors: createFormValidator(schema)(content) };
}

describe('postal code', () => {
  test.each(postalCodeCases)(
    '$input in $countryCode gives $expected, as on the server',
    ({ countryCode, input, expected }) => {
      const { values } = checkStep('recipient', { countryCode, postalCode: input });

      expect(values?.postalCode ?? null).toBe(expected);
    },
  );

  test("every country's examples are valid after its mask", () => {
    const invalidExamples = countries.flatMap(({ countryCode, postalCode: rules }) =>
      (rules?.examples ?? []).filter(
        (example) =>
          !normalizePostalCode(applyPostalCodeMask(example, rules.mask), countryCode, rules),
      ),
    );

    expect(invalidExamples).toEqual([]);
  });

  test('may be empty for Hong Kong', () => {
    expect(checkStep('recipient', { countryCode: 'HK', postalCode: '' }).errors).toEqual({});
  });

  test('is required for Portugal', () => {
    expect(checkStep('recipient', { countryCode: 'PT', postalCode: '' }).errors).toEqual({
      postalCode: 'Postal code is required.',
    });
  });

  test('has an example in its error', () => {
    expect(checkStep('recipient', { countryCode: 'US', postalCode: '2139' }).errors).toEqual({
      postalCode: 'ZIP code should look like 95014.',
    });
  });
});

describe('message', () => {
  test('may have 350 emoji', () => {
    expect(checkStep('message', { message: '😀'.repeat(350) }).errors).toEqual({});
  });

  test('may not have 351 characters', () => {
    expect(checkStep('message', { message: 'a'.repeat(351) }).errors).toEqual({
      message: 'Use 350 characters or fewer.',
    });
  });

  test('may not have 31 lines, whichever line break is pasted', () => {
    expect(checkStep('message', { message: 'a\r\nb\u2028'.repeat(15) + 'c' }).errors).toEqual({
      message: 'Use 30 lines or fewer.',
    });
  });
});
