import { SAMPLE_CONTENT } from '@dev/testing/serverPostcards';

import { getCoverLayout } from './cardGeometry';
import { formatPostmarkDate, isRightToLeft } from './cardText';
import { listCountryChoices, searchChoices } from './choices';
import { applyPostalCodeMask } from './postalCodes';
import { buildDraftCard } from './postcardContent';
import { formatAddressLines, listEarlierRecipients } from './recipients';
import { getRejectedStep, getRemainingRejection } from './rejections';

test.each([
  ['1100148', '9999-999', '1100-148'],
  ['1100-', '9999-999', '1100'],
  ['h3z2y7', 'A9A 9A9', 'H3Z 2Y7'],
  ['a65f4e2', '*** ****', 'A65 F4E2'],
])('%s with the mask %s gives %s', (text, mask, expected) => {
  expect(applyPostalCodeMask(text, mask)).toBe(expected);
});

test('a mask drops no character of a code that is too long', () => {
  expect(applyPostalCodeMask('94851', '9999')).toBe('94851');
});

test('an empty address field is dropped with its separator or its line', () => {
  const lineTemplates = ['{line2}', '{city}, {region} {postalCode}', 'United Kingdom'];

  expect(formatAddressLines(SAMPLE_CONTENT, { lineTemplates })).toEqual([
    'Bristol BS1 4ST',
    'United Kingdom',
  ]);
});

test('an earlier recipient is listed once, whatever the case', () => {
  const postcards = [SAMPLE_CONTENT, { ...SAMPLE_CONTENT, city: 'BRISTOL' }];

  expect(listEarlierRecipients(postcards)).toMatchObject([{ city: 'Bristol' }]);
});

test('an address that was not found is not offered again', () => {
  expect(
    listEarlierRecipients([{ ...SAMPLE_CONTENT, failureReason: 'address_not_found' }]),
  ).toEqual([]);
});

test('a search for UK lists the United Kingdom before Ukraine', () => {
  const choices = listCountryChoices([
    { countryCode: 'UA', name: 'Ukraine' },
    { countryCode: 'GB', name: 'United Kingdom' },
    { countryCode: 'US', name: 'United States' },
  ]);

  expect(searchChoices(choices, ' uk ').map((choice) => choice.value)).toEqual(['GB', 'UA']);
});

test('an edit clears the rejection of the edited field only', () => {
  const rejection = { code: 'invalid_postcard', fields: { city: 'invalid', line1: 'invalid' } };
  const draft = { content: SAMPLE_CONTENT, rejection };

  const { fields } = getRemainingRejection(draft, { ...SAMPLE_CONTENT, city: 'Bath' });

  expect(fields).toEqual({ line1: 'invalid' });
});

test.each([
  [{ city: 'required', message: 'too_many_lines:30' }, 'message'],
  [{ postalCode: 'invalid' }, 'recipient'],
  [{ focusX: 'invalid' }, 'confirm'],
  [{}, 'confirm'],
])('a rejection of %j opens the %s step', (fields, expectedStep) => {
  expect(getRejectedStep({ code: 'invalid_postcard', fields })).toBe(expectedStep);
});

test('a panorama moves horizontally by its cropped length', () => {
  const layout = getCoverLayout({ width: 2000, height: 500 }, { width: 400, height: 200 });

  expect(layout).toEqual({ width: 800, height: 200, focusField: 'focusX', overflow: 400 });
});

test("the postmark has the spot's local date", () => {
  const spot = { takenAt: '2024-08-31T22:00:00.000Z', utcOffsetMinutes: 540 };

  expect(formatPostmarkDate(buildDraftCard(SAMPLE_CONTENT, spot).localDate)).toBe('1 Sep 2024');
});

test.each([
  ['3. تحياتي from Cairo', true],
  ['From القاهرة', false],
  ['😀', false],
])('the first letter of %s sets its direction', (line, expected) => {
  expect(isRightToLeft(line)).toBe(expected);
});
