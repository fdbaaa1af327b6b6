import type { Position } from '@/lib/geometry';
import type { JournalSpot } from '@/lib/journal/types';

/** A spot that has coordinates, with its day. */
export interface RouteStop<Spot extends JournalSpot = JournalSpot> extends Position {
  spot: Spot;
  dayIndex: number;
  date: string;
}

export interface Cluster<Stop = RouteStop> {
  /** Gives the cluster its position, photo and name. */
  leadStop: Stop;
  /** In route order. */
  stops: Stop[];
}

export interface MarkerLabel {
  text: string;
  side: 'left' | 'right';
  width: number;
  isOnLine: boolean;
}
