import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { postcardQueryKeys } from '@/lib/postcards/queryKeys';
import { useUserScope } from '@/lib/session/hooks';

import { loadAddressRules } from '../services/addressRules';
import type { AddressRules, Recipient } from '../types';
import { formatAddressLines } from '../utils/recipients';

export function useAddressRules(): UseQueryResult<AddressRules[]> {
  const scope = useUserScope();
  return useQuery({
    queryKey: postcardQueryKeys.addressRules,
    queryFn: () => loadAddressRules(scope),
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

export function useCountryRules(countryCode: string): AddressRules | undefined {
  return useAddressRules().data?.find((rules) => rules.countryCode === countryCode);
}

/** Returns the address as it is printed, or only the name until the rules have loaded. */
export function usePrintedAddress(recipient: Recipient): string {
  const rules = useCountryRules(recipient.countryCode);
  return rules ? formatAddressLines(recipient, rules).join('\n') : recipient.recipientName;
}
