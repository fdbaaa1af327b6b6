import { formatCount } from '../../utils/numberFormat';

export const journalStrings = {
  day: (dayIndex: number) => `Day ${dayIndex}`,
  dayTitle: (dayIndex: number, date: string) => `Day ${dayIndex} – ${date}`,
  dayCount: (count: number) => formatCount(count, 'day', 'days'),
  spotCount: (count: number) => formatCount(count, 'spot', 'spots'),
  cityCount: (count: number) => formatCount(count, 'city', 'cities'),
  photoCount: (count: number) => formatCount(count, 'photo', 'photos'),
  dayUnit: (count: number) => (count === 1 ? 'day' : 'days'),
  spotUnit: (count: number) => (count === 1 ? 'spot' : 'spots'),
  cityUnit: (count: number) => (count === 1 ? 'city' : 'cities'),
  missingTripTitle: 'Trip not found',
  noLocation: 'No location',
  pendingPlace: 'Place name to follow',
  unknownPlace: 'Unknown place',
  views: { timeline: 'Timeline', map: 'Map' },
  visibility: { private: 'Private', unlisted: 'Unlisted', public: 'Public' },
};
