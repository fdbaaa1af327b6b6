import { geoNaturalEarth1, geoPath } from 'd3-geo';
import { numericToAlpha2 } from 'i18n-iso-countries';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-110m.json';

import type { Position } from '@/lib/geometry';

/** The map's view box. It spans all longitudes, and latitudes from 84°N to 60°S. */
export const MAP_WIDTH = 640;
export const MAP_HEIGHT = 290;
export const DOT_RADIUS = 5;
/** In square units of the view box. Portugal covers about 33, and Belgium 12. */
const MIN_VISIBLE_AREA = 25;
const ANTARCTICA_CODE = 'AQ';
/** The atlas gives these territories no ISO 3166 number. */
const CODES_BY_NAME: Record<string, string> = { Kosovo: 'XK', 'N. Cyprus': 'CY', Somaliland: 'SO' };

type WorldAtlas = Topology<{ countries: GeometryCollection<{ name: string }> }>;

interface CountryShape {
  code: string | undefined;
  path: string;
  area: number;
}

interface WorldMapLayers {
  unvisitedPath: string;
  visitedPath: string;
  /** One for each visited country whose shape is absent or too small to see. */
  dots: { code: string; x: number; y: number }[];
}

// The rotation cuts the map in the Bering Strait, which keeps Russia in one piece.
const projection = geoNaturalEarth1()
  .rotate([-11, 0])
  .scale(116)
  .translate([MAP_WIDTH / 2, 164]);
let cachedShapes: CountryShape[] | undefined;

function projectCountryShapes(): CountryShape[] {
  const atlas = worldAtlas as unknown as WorldAtlas;
  const pathGenerator = geoPath(projection).digits(1);
  return feature(atlas, atlas.objects.countries)
    .features.map((country) => ({
      code: country.id ? numericToAlpha2(country.id) : CODES_BY_NAME[country.properties.name],
      path: pathGenerator(country) ?? '',
      area: pathGenerator.area(country),
    }))
    .filter(({ code }) => code !== ANTARCTICA_CODE);
}

/** A position south of the view box, in Antarctica, is placed on its bottom edge. */
function projectPosition({ lat, lon }: Position): { x: number; y: number } {
  const [x, y] = projection([lon, lat]) ?? [0, 0];
  return { x, y: Math.min(y, MAP_HEIGHT - DOT_RADIUS) };
}

function joinPaths(shapes: CountryShape[]): string {
  return shapes.map((shape) => shape.path).join('');
}

export function buildWorldMapLayers(
  visitedCountries: { code: string; position: Position }[],
): WorldMapLayers {
  const shapes = (cachedShapes ??= projectCountryShapes());
  const visitedShapes = shapes.filter((shape) =>
    visitedCountries.some(({ code }) => code === shape.code),
  );
  const visibleCodes = visitedShapes
    .filter(({ area }) => area >= MIN_VISIBLE_AREA)
    .map(({ code }) => code);
  return {
    unvisitedPath: joinPaths(shapes.filter((shape) => !visitedShapes.includes(shape))),
    visitedPath: joinPaths(visitedShapes),
    dots: visitedCountries
      .filter(({ code }) => !visibleCodes.includes(code))
      .map(({ code, position }) => ({ code, ...projectPosition(position) })),
  };
}
