import { NO_PLACE_NAMES } from '@/lib/journal/places';

import { formatProposalTitle } from './proposalFormat';

function parsePlace(text) {
  const [city, country] = text.split('/');
  return { ...NO_PLACE_NAMES, city, country };
}

test.each([
  ['Lisbon', ['Lisbon/Portugal', 'Lisbon/Portugal']],
  ['Lisbon & Seville', ['Lisbon/Portugal', 'Seville/Spain']],
  ['Portugal', ['Lisbon/Portugal', 'Aveiro/Portugal', 'Porto/Portugal']],
  ['Portugal, Spain & France', ['Lisbon/Portugal', 'Madrid/Spain', 'Paris/France']],
  ['Portugal, Spain & beyond', ['Lisbon/Portugal', 'Madrid/Spain', 'Paris/France', 'Rome/Italy']],
])('gives the title "%s" to %j', (expectedTitle, places) => {
  expect(formatProposalTitle(places.map(parsePlace), '2024-05-01')).toBe(expectedTitle);
});

test('names a trip at sea by its month', () => {
  expect(formatProposalTitle([NO_PLACE_NAMES], '2024-05-01')).toBe('Trip in May 2024');
});
