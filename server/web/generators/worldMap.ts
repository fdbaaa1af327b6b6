import { geoCentroid, geoNaturalEarth1, geoPath } from 'd3-geo';
import { numericToAlpha2 } from 'i18n-iso-countries';
import { feature } from 'topojson-client';

import { loadAtlas } from './atlas';

// The view box of the map in author.html.
const WIDTH = 960;
const HEIGHT = 440;
const ANTARCTICA_ID = '010';
// Translucent, so that one file suits the light and the dark background.
const LAND_COLOR = '#9a948a48';

/** Returns the traveller page's world map, and the outlines drawn over it, by file name. */
export function generateWorldMap(): Record<string, string> {
  const countries = loadCountries('110m');
  const world = { type: 'FeatureCollection' as const, features: countries };
  const buildPath = geoPath(geoNaturalEarth1().fitSize([WIDTH, HEIGHT], world)).digits(1);

  const outlinesByCode: Record<string, string | null> = {};
  for (const country of loadCountries('50m')) {
    const code = country.id && numericToAlpha2(country.id);
    if (!code) continue;
    // A country that is too small for the 110m scale becomes a dot.
    const shape = countries.find(({ id }) => id === country.id);
    outlinesByCode[code] = buildPath(shape ?? { type: 'Point', coordinates: geoCentroid(country) });
  }

  const paths = countries.map((country) => `<path d="${buildPath(country)}"/>`).join('');
  return {
    'world.svg': `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}" fill="${LAND_COLOR}">${paths}</svg>`,
    'country-outlines.json': JSON.stringify(outlinesByCode),
  };
}

function loadCountries(scale: '110m' | '50m') {
  const atlas = loadAtlas(scale);
  return feature(atlas, atlas.objects.countries).features.filter(({ id }) => id !== ANTARCTICA_ID);
}
