import type { Spot } from '@/lib/database/types';
import { getPlaceName } from '@/lib/journal/places';
import type { Postcard, PostcardContent } from '@/lib/postcards/types';
import { getClockTimeMs } from '@/lib/time/spotTime';

import type { PrintedCard } from '../types';
import { BLANK_RECIPIENT, pickRecipient } from './recipients';

type PhotoFields = Pick<PostcardContent, 'spotId' | 'orientation' | 'focusX' | 'focusY'>;

/** Centres the photo of `spot` on a card whose orientation suits it. */
export function buildPhotoFields({ id, width, height }: Spot): PhotoFields {
  const orientation = height > width ? 'portrait' : 'landscape';
  return { spotId: id, orientation, focusX: 0.5, focusY: 0.5 };
}

export function buildBlankContent(spot: Spot, countryCode: string): PostcardContent {
  return {
    ...buildPhotoFields(spot),
    layout: 'framed',
    message: '',
    ...BLANK_RECIPIENT,
    countryCode,
  };
}

export function pickContent(postcard: Postcard): PostcardContent {
  const { spotId, layout, orientation, focusX, focusY, message } = postcard;
  return { spotId, layout, orientation, focusX, focusY, message, ...pickRecipient(postcard) };
}

/** Derives from `spot` what the server will copy into the order. */
export function buildDraftCard(content: PostcardContent, spot: Spot): PrintedCard {
  const placeName = getPlaceName(spot);
  return {
    ...content,
    photo: spot,
    caption: [...new Set([placeName, spot.country])].filter(Boolean).join(', '),
    placeName,
    placeCountryCode: spot.countryCode,
    localDate: new Date(getClockTimeMs(spot)).toISOString().slice(0, 10),
  };
}

export function buildOrderCard(postcard: Postcard): PrintedCard {
  return { ...postcard, photo: { photoUrl: postcard.photoUrl } };
}
