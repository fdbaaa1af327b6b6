import { ImageFormat, Skia } from '@shopify/react-native-skia';

import type { CameraFacing } from '@/lib/adapters/camera';

import { buildJpegDataUri } from './dataUri';

const WIDTH = 600;
const HEIGHT = 800;
const SKY_BAND_HEIGHT = 85;
const JPEG_QUALITY_PERCENT = 90;

interface Scene {
  skyColors: string[];
  /** Fill colour and SVG path of each shape, from back to front. */
  shapes: [string, string][];
}

const SCENES: Record<CameraFacing, Scene> = {
  back: {
    skyColors: ['#7FA3C6', '#9DB1C4', '#C2BFBC', '#E6CDAE', '#F6C596', '#F2A676'],
    shapes: [
      ['#FFF1CF', 'M340 400a70 70 0 1 0 140 0a70 70 0 1 0 -140 0Z'],
      ['#8A7F9E', 'M0 380L90 320L190 410L270 380L400 500H0Z'],
      ['#3F7396', 'M0 490H600V800H0Z'],
      ['#F6D3A5', 'M350 515h120v6h-120ZM372 545h80v6h-80ZM392 578h44v6h-44Z'],
      ['#FFFCF7', 'M112 590L124 420H160L172 590Z'],
      ['#AE4624', 'M118 510L121 470H163L166 510ZM114 420L142 380L170 420Z'],
      ['#2B4A4A', 'M0 560Q170 560 240 640T420 800H0Z'],
    ],
  },
  front: {
    skyColors: ['#7FB2DC', '#95C0E2', '#ADCFE8', '#C8E0EF', '#E3F0F5'],
    shapes: [
      ['#7E93AD', 'M0 470L150 280L290 440L430 240L600 450V800H0Z'],
      ['#6E9A6B', 'M0 560Q200 460 600 580V800H0Z'],
      ['#AE4624', 'M110 800Q120 610 300 610T490 800Z'],
      ['#E2B08A', 'M205 500a95 110 0 1 0 190 0a95 110 0 1 0 -190 0Z'],
      ['#263A4E', 'M150 455Q190 430 210 420Q220 340 300 340T390 420Q410 430 450 455Z'],
    ],
  },
};

/** Draws what the fake camera sees, and returns it as a JPEG data URI. */
export function drawCameraScene(facing: CameraFacing): string {
  const { skyColors, shapes } = SCENES[facing];
  const surface = Skia.Surface.Make(WIDTH, HEIGHT)!;
  const canvas = surface.getCanvas();

  const paint = Skia.Paint();
  for (const [index, color] of skyColors.entries()) {
    paint.setColor(Skia.Color(color));
    canvas.drawRect(Skia.XYWHRect(0, index * SKY_BAND_HEIGHT, WIDTH, HEIGHT), paint);
  }
  for (const [color, svgPath] of shapes) {
    paint.setColor(Skia.Color(color));
    canvas.drawPath(Skia.Path.MakeFromSVGString(svgPath)!, paint);
  }

  const jpeg = surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY_PERCENT);
  surface.dispose();
  return buildJpegDataUri(jpeg);
}
