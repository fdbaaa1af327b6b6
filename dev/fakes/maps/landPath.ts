import { geoArea, geoMercator, geoPath } from 'd3-geo';
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import {
  getPositionAtOffset,
  getWorldSizePx,
  type MapCamera,
  type Pixel,
} from '@/lib/map/projection';
import { wrapLongitude } from '@/lib/map/routePath';
import type { Size } from '@/lib/shapes';

const MIN_DETAILED_ZOOM = 4.5;
const CLIP_MARGIN_PX = 4;

type Atlas = Topology<{ countries: GeometryCollection }>;

interface BoundedPolygon {
  polygon: Polygon;
  west: number;
  east: number;
  south: number;
  north: number;
}

const polygonsByAtlas = new Map<Atlas, BoundedPolygon[]>();

/** Parses the data on first use, which never happens in Jest. */
function loadAtlas(zoom: number): Atlas {
  if (zoom < MIN_DETAILED_ZOOM) return require('world-atlas/countries-110m.json');
  return require('world-atlas/countries-10m.json');
}

function addBounds(coordinates: Polygon['coordinates']): BoundedPolygon {
  const bounds = { west: 180, east: -180, south: 90, north: -90 };
  for (const [lon, lat] of coordinates[0] as [number, number][]) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return { polygon: { type: 'Polygon', coordinates }, ...bounds };
}

function getPolygons(atlas: Atlas): BoundedPolygon[] {
  const polygons =
    polygonsByAtlas.get(atlas) ??
    feature(atlas, atlas.objects.countries)
      .features.map(({ geometry }) => geometry as Polygon | MultiPolygon)
      .flatMap(({ type, coordinates }) => (type === 'Polygon' ? [coordinates] : coordinates))
      .map(addBounds)
      // A few islets have reversed winding, which d3 reads as the rest of the globe.
      .filter(({ polygon, west, east }) => east - west > 1 || geoArea(polygon) < Math.PI);
  polygonsByAtlas.set(atlas, polygons);
  return polygons;
}

/** Returns an SVG path of the Natural Earth countries in view, with the camera's centre at `origin`. */
export function buildLandPath(camera: MapCamera, origin: Pixel, { width, height }: Size): string {
  const { center, zoom } = camera;
  const viewNorth = getPositionAtOffset(camera, { x: 0, y: -origin.y }).lat;
  const viewSouth = getPositionAtOffset(camera, { x: 0, y: height - origin.y }).lat;
  const viewLonSpan = (360 * width) / getWorldSizePx(zoom);
  const geometries = getPolygons(loadAtlas(zoom))
    .filter(({ west, east, south, north }) => {
      const lonDistance = Math.abs(wrapLongitude((west + east) / 2 - center.lon));
      return south < viewNorth && north > viewSouth && 2 * lonDistance < viewLonSpan + east - west;
    })
    .map(({ polygon }) => polygon);
  const projection = geoMercator()
    .rotate([-center.lon, 0])
    .center([0, center.lat])
    .scale(getWorldSizePx(zoom) / (2 * Math.PI))
    .translate([origin.x, origin.y])
    .precision(0)
    .clipExtent([
      [-CLIP_MARGIN_PX, -CLIP_MARGIN_PX],
      [width + CLIP_MARGIN_PX, height + CLIP_MARGIN_PX],
    ]);
  return geoPath(projection).digits(1)({ type: 'GeometryCollection', geometries }) ?? '';
}
