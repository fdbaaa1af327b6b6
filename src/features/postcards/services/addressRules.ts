import { readData } from '@/lib/api/client';
import { reportUnexpectedError } from '@/lib/session/reportUnexpectedError';
import type { UserScope } from '@/lib/session/userScope';

import type { AddressRules } from '../types';

// The rules are the same for every user, so the key has no user prefix.
const ADDRESS_RULES_KEY = 'addressRules';

async function downloadAddressRules({ adapters, api }: UserScope): Promise<AddressRules[]> {
  const { countries } = await readData(api.GET('/postcards/address-rules'));
  await adapters.keyValueStore.setItem(ADDRESS_RULES_KEY, JSON.stringify(countries));
  return countries;
}

/** Returns the stored rules at once if there are any, and refreshes them for the next call. */
export async function loadAddressRules(scope: UserScope): Promise<AddressRules[]> {
  const storedJson = await scope.adapters.keyValueStore.getItem(ADDRESS_RULES_KEY);
  if (storedJson === null) return downloadAddressRules(scope);
  downloadAddressRules(scope).catch((error: unknown) => reportUnexpectedError(scope, error));
  return JSON.parse(storedJson) as AddressRules[];
}
