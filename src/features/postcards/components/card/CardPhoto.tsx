import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PhotoSize } from '@/lib/photos/photoFiles';
import { Photo } from '@/shared/components/Photo';

import type { PrintedCard } from '../../types';

interface CardPhotoProps {
  card: PrintedCard;
  size: PhotoSize;
}

/** Fills its parent with the card's photo, cropped around the position that the sender chose. */
export function CardPhoto({ card: { photo, focusX, focusY }, size }: CardPhotoProps): ReactNode {
  return (
    <Photo
      photo={photo}
      size={size}
      contentPosition={{ left: `${focusX * 100}%`, top: `${focusY * 100}%` }}
      style={StyleSheet.absoluteFill}
    />
  );
}
