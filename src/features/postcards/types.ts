import type { ApiSchemas } from '@/lib/api/types';
import type { PhotoReference } from '@/lib/photos/photoSources';
import type { Postcard, PostcardContent } from '@/lib/postcards/types';

export type AddressRules = ApiSchemas['AddressRules'];
export type PostalCodeRules = ApiSchemas['PostalCodeRules'];
export type RegionRules = ApiSchemas['RegionRules'];
export type PostcardQuota = ApiSchemas['PostcardQuota'];

export type ComposerStep = 'photo' | 'message' | 'recipient' | 'preview' | 'confirm';

export type Recipient = Pick<
  PostcardContent,
  'recipientName' | 'line1' | 'line2' | 'city' | 'region' | 'postalCode' | 'countryCode'
>;

/** All that is printed on a card: the sender's content, and what comes from the spot. */
export type PrintedCard = PostcardContent &
  Pick<Postcard, 'caption' | 'placeName' | 'placeCountryCode' | 'localDate'> & {
    photo: PhotoReference;
  };
