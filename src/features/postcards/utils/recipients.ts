import type { Postcard } from '@/lib/postcards/types';
import { normalizeSearchText } from '@/shared/utils/searchText';

import type { AddressRules, Recipient } from '../types';

const PLACEHOLDER = /([ ,/-]*)\{(\w+)\}/g;

export const BLANK_RECIPIENT: Recipient = {
  recipientName: '',
  line1: '',
  line2: '',
  city: '',
  region: '',
  postalCode: '',
  countryCode: '',
};

export function pickRecipient(source: Recipient): Recipient {
  const { recipientName, line1, line2, city, region, postalCode, countryCode } = source;
  return { recipientName, line1, line2, city, region, postalCode, countryCode };
}

/** Returns the same key for addresses that differ only in case or accents. */
export function getRecipientKey(recipient: Recipient): string {
  return normalizeSearchText(Object.values(pickRecipient(recipient)).join('\n'));
}

/** Returns the printed lines. An empty field is dropped with the separator before it. */
export function formatAddressLines(recipient: Recipient, rules: AddressRules): string[] {
  return rules.lineTemplates
    .map((template) =>
      template
        .replace(PLACEHOLDER, (_, separator: string, field: keyof Recipient) =>
          recipient[field] ? separator + recipient[field] : '',
        )
        .replace(/^[ ,]+/, ''),
    )
    .filter((line) => line !== '');
}

/** Returns each recipient of `postcards` once, without the addresses that were not found. */
export function listEarlierRecipients(postcards: Postcard[]): Recipient[] {
  const recipientsByKey = new Map<string, Recipient>();
  for (const postcard of postcards) {
    const key = getRecipientKey(postcard);
    if (postcard.failureReason !== 'address_not_found' && !recipientsByKey.has(key)) {
      recipientsByKey.set(key, pickRecipient(postcard));
    }
  }
  return [...recipientsByKey.values()];
}
