import { ColorMatrix, Image, Skia } from '@shopify/react-native-skia';
import { fireEvent } from 'expo-router/testing-library';

import { readQuadrantColors } from './pixels';
import { press, screen } from './renderApp';

/** Inside the crop margin, the quadrant photo is drawn at 320×240. */
const PREVIEW_LAYOUT = { x: 0, y: 0, width: 384, height: 400 };

/** Opens the Editor from Spot Detail, and lays out its preview. */
export async function openEditor(): Promise<void> {
  await press('Edit photo');
  const preview = await screen.findByRole('img', { name: 'Original photo' });
  fireEvent(preview, 'layout', { nativeEvent: { layout: PREVIEW_LAYOUT } });
}

/** Draws the preview's image with its colour matrix, since a Canvas draws nothing in Jest. */
export function readPreviewColors(): number[][] {
  const { image } = screen.UNSAFE_getAllByType(Image)[0]!.props;
  const { matrix } = screen.UNSAFE_getAllByType(ColorMatrix)[0]!.props;
  const paint = Skia.Paint();
  paint.setColorFilter(Skia.ColorFilter.MakeMatrix(matrix));
  const surface = Skia.Surface.Make(image.width(), image.height())!;
  surface.getCanvas().drawImage(image, 0, 0, paint);
  return readQuadrantColors(surface.makeImageSnapshot());
}
