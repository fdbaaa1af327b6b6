import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { PhotoReference } from '@/lib/photos/photoSources';

import { Photo } from './Photo';

interface TripCoverProps {
  photo: PhotoReference | null;
}

/** Fills its parent with a trip's cover photo, or with a drawn landscape if it has none. */
export function TripCover({ photo }: TripCoverProps): ReactNode {
  if (photo) return <Photo photo={photo} size="medium" style={StyleSheet.absoluteFill} />;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 350 280"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={350} height={280} fill="#F3CFAD" />
      <Circle cx={222} cy={98} r={30} fill="#AE4624" />
      <Path d="M0 150l44-30 60 44 120-30 62-26 64 46v126H0z" fill="#E0AC86" />
      <Path d="M0 186 98 84l66 78 46-38 140 96v60H0z" fill="#C98963" />
      <Path d="M0 210q80-46 164-10t186-14v94H0z" fill="#6B3A28" />
    </Svg>
  );
}
