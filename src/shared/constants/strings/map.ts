import { formatCount, formatNumber } from '../../utils/numberFormat';

export const mapStrings = {
  allDays: 'All days',
  fitRoute: 'Show the whole route',
  withoutLocation: (count: number) => `${formatNumber(count)} without location`,
  spotsHere: (count: number) => formatCount(count, 'spot here', 'spots here'),
  emptyTitle: 'No route yet',
  emptyMessage: 'Add photos with location to see your route',
  failedTitle: 'The map didn’t load',
  failedMessage: 'Everything else in Waypost still works.',
  unavailableTitle: 'No map in this version',
  offline: 'Offline. Parts of the map may be blank.',
  replay: {
    start: 'Replay the route',
    play: 'Play',
    pause: 'Pause',
    restart: 'Replay again',
    previous: 'Previous stop',
    next: 'Next stop',
    close: 'Close replay',
    scrubber: 'Position on the route',
    progress: (stopNumber: number, stopCount: number) =>
      `${formatNumber(stopNumber)} of ${formatNumber(stopCount)}`,
  },
  picker: {
    hint: 'Drag or tap the map to place the pin.',
    confirm: 'Use this location',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    north: 'Move pin north',
    south: 'Move pin south',
    east: 'Move pin east',
    west: 'Move pin west',
  },
};
