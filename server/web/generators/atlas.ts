import { readFileSync } from 'node:fs';

import type { GeometryCollection, Topology } from 'topojson-specification';

export type Atlas = Topology<{ countries: GeometryCollection; land: GeometryCollection }>;

/** Loads Natural Earth's countries and land at `scale`. */
export function loadAtlas(scale: '110m' | '50m' | '10m'): Atlas {
  const atlasPath = require.resolve(`world-atlas/countries-${scale}.json`);
  return JSON.parse(readFileSync(atlasPath, 'utf8')) as Atlas;
}
