// The print template reads the same file, which keeps the preview and the printed card alike.
import type { Size } from '@/lib/shapes';

import cardGeometry from '../../../../server/src/waypost/postcards/card_geometry.json';

export { cardGeometry };

export interface CoverLayout extends Size {
  /** The field that moves the photo along the axis on which it exceeds its box. */
  focusField: 'focusX' | 'focusY';
  /** The length that is cropped on that axis. */
  overflow: number;
}

/** Scales `photo` to the smallest size that covers `box`. */
export function getCoverLayout(photo: Size, box: Size): CoverLayout {
  const aspectRatio = photo.width / photo.height;
  if (aspectRatio > box.width / box.height) {
    const width = box.height * aspectRatio;
    return { width, height: box.height, focusField: 'focusX', overflow: width - box.width };
  }
  const height = box.width / aspectRatio;
  return { width: box.width, height, focusField: 'focusY', overflow: height - box.height };
}
