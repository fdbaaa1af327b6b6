import * as L from 'leaflet';

import {
  cropGeometry,
  decodeGeometry,
  findCell,
  getCellName,
  WORLD_SIZE,
  type EncodedGeometry,
  type Line,
  type MapGeometry,
} from './cells';

/** Defined by build.ts. */
declare const MAP_DATA_HASH: string;

const TILE_SIZE_PX = 256;
const PIXEL_RATIO = 2;
const GRID_SPACING_PX = 64;
const SHALLOWS_WIDTHS_PX = [20, 9];

const cellRequests = new Map<string, Promise<MapGeometry>>();

/** Returns the operator's raster tiles if `tileUrl` is set, and otherwise the bundled base map. */
export function createBaseLayer(tileUrl: string | undefined): L.GridLayer {
  return tileUrl
    ? L.tileLayer(tileUrl, { attribution: '© OpenStreetMap contributors' })
    : new NaturalEarthLayer({ attribution: 'Natural Earth' });
}

class NaturalEarthLayer extends L.GridLayer {
  protected override createTile(tile: L.Coords, done: L.DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE_PX * PIXEL_RATIO;
    loadCell(getCellName(findCell(tile))).then(
      (geometry) => {
        drawTile(canvas.getContext('2d')!, cropGeometry(geometry, tile), tile);
        done(undefined, canvas);
      },
      (error: Error) => done(error, canvas),
    );
    return canvas;
  }
}

function loadCell(cellName: string): Promise<MapGeometry> {
  let request = cellRequests.get(cellName);
  if (!request) {
    request = fetchCell(cellName);
    request.catch(() => cellRequests.delete(cellName));
    cellRequests.set(cellName, request);
  }
  return request;
}

async function fetchCell(cellName: string): Promise<MapGeometry> {
  const response = await fetch(`/static/${cellName}-${MAP_DATA_HASH}.json`);
  if (!response.ok) throw new Error(`cell ${cellName} returned status ${response.status}`);
  return decodeGeometry((await response.json()) as EncodedGeometry);
}

function drawTile(context: CanvasRenderingContext2D, geometry: MapGeometry, tile: L.Coords): void {
  const theme = getComputedStyle(document.documentElement);
  const scale = (TILE_SIZE_PX * 2 ** tile.z) / WORLD_SIZE;

  function buildPath(lines: Line[], { isClosed }: { isClosed: boolean }): Path2D {
    const path = new Path2D();
    for (const line of lines) {
      const subpath = new Path2D();
      for (const [x, y] of line) {
        subpath.lineTo(x * scale - tile.x * TILE_SIZE_PX, y * scale - tile.y * TILE_SIZE_PX);
      }
      if (isClosed) subpath.closePath();
      path.addPath(subpath);
    }
    return path;
  }

  function strokePath(path: Path2D, colorProperty: string, widthPx: number): void {
    context.strokeStyle = theme.getPropertyValue(colorProperty);
    context.lineWidth = widthPx;
    context.stroke(path);
  }

  const land = buildPath(geometry.land, { isClosed: true });
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.lineJoin = 'round';
  context.fillStyle = theme.getPropertyValue('--map-water');
  context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
  for (const widthPx of SHALLOWS_WIDTHS_PX) strokePath(land, '--map-shallows', widthPx);
  context.fillStyle = theme.getPropertyValue('--map-land');
  context.fill(land, 'evenodd');
  strokePath(land, '--map-line', 0.75);
  strokePath(buildGridPath(), '--map-grid', 0.5);
  context.setLineDash([4, 2]);
  strokePath(buildPath(geometry.borders, { isClosed: false }), '--map-line', 0.75);
}

/** The grid makes panning and zooming visible inland, where no coastline is in view. */
function buildGridPath(): Path2D {
  const path = new Path2D();
  for (let offset = GRID_SPACING_PX / 2; offset < TILE_SIZE_PX; offset += GRID_SPACING_PX) {
    path.addPath(new Path2D(`M${offset} 0V${TILE_SIZE_PX}M0 ${offset}H${TILE_SIZE_PX}`));
  }
  return path;
}
