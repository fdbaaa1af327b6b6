import type { PlatformOSType } from 'react-native';

import type { Position } from '@/lib/geometry';

/** Returns the URL that shows a labelled pin in the maps app of `platform`. */
export function buildMapsUrl(
  platform: PlatformOSType,
  { lat, lon }: Position,
  label: string,
): string {
  // Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them unescaped.
  const encodedLabel = encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lon}&q=${encodedLabel}`
    : `geo:${lat},${lon}?q=${lat},${lon}(${encodedLabel})`;
}
