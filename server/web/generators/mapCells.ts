import { geoArea, geoMercator, geoPath, type GeoPermissibleObjects } from 'd3-geo';
import { feature, mesh } from 'topojson-client';

import {
  cropGeometry,
  DETAIL_LEVELS,
  encodeGeometry,
  getCellName,
  WORLD_SIZE,
  type Line,
  type MapGeometry,
  type TileCoordinates,
} from '../map/cells';
import { loadAtlas, type Atlas } from './atlas';

const HEMISPHERE_STERADIANS = 2 * Math.PI;

const projection = geoMercator()
  .scale(WORLD_SIZE / (2 * Math.PI))
  .translate([WORLD_SIZE / 2, WORLD_SIZE / 2])
  .precision(0);

/** Returns the content of every cell of the base map, by file name. */
export function generateMapCells(): Record<string, string> {
  const files = DETAIL_LEVELS.flatMap(({ scale, cellZoom }) => {
    const atlas = loadAtlas(scale);
    const world = {
      land: listLandPolygons(atlas).flatMap(projectLines),
      borders: projectLines(mesh(atlas, atlas.objects.countries, (left, right) => left !== right)),
    };
    return splitIntoCells(world, { x: 0, y: 0, z: 0 }, cellZoom);
  });
  return Object.fromEntries(files);
}

function listLandPolygons(atlas: Atlas): GeoJSON.Polygon[] {
  const polygons = feature(atlas, atlas.objects.land)
    .features.flatMap(({ geometry }) => (geometry as GeoJSON.MultiPolygon).coordinates)
    .map((coordinates) => ({ type: 'Polygon' as const, coordinates }));
  // Quantisation has reversed the winding of a few islets, which d3 reads as the rest of the globe.
  return polygons.filter((polygon) => geoArea(polygon) < HEMISPHERE_STERADIANS);
}

function splitIntoCells(
  geometry: MapGeometry,
  tile: TileCoordinates,
  cellZoom: number,
): [fileName: string, content: string][] {
  if (tile.z === cellZoom) {
    return [[`${getCellName(tile)}.json`, JSON.stringify(encodeGeometry(geometry))]];
  }
  const children = [0, 1].flatMap((column) =>
    [0, 1].map((row) => ({ x: tile.x * 2 + column, y: tile.y * 2 + row, z: tile.z + 1 })),
  );
  return children.flatMap((child) =>
    splitIntoCells(cropGeometry(geometry, child), child, cellZoom),
  );
}

function projectLines(object: GeoPermissibleObjects): Line[] {
  const lines: Line[] = [];
  geoPath(projection, {
    moveTo: (x, y) => lines.push([[Math.round(x), Math.round(y)]]),
    lineTo: (x, y) => lines.at(-1)?.push([Math.round(x), Math.round(y)]),
    beginPath() {},
    closePath() {},
    arc() {},
  })(object);
  return lines;
}
