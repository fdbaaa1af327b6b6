import type { MapStyleElement } from 'react-native-maps';

import type { MapTheme } from '../../maps';

const HIDDEN = [{ visibility: 'off' }];

export function buildGoogleStyle(theme: MapTheme): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: theme.land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: theme.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: theme.land }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: theme.water }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: theme.road }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: theme.border }, { weight: 0.5 }],
    },
    { featureType: 'poi.business', stylers: HIDDEN },
    { featureType: 'transit', stylers: HIDDEN },
  ];
}
