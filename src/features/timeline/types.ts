import type { ComponentType, ReactNode } from 'react';

import type { Day, OwnSpot, TripFigures, TripJournal } from '@/lib/journal/types';
import type { PhotoReference } from '@/lib/photos/photoSources';

export type TripViewName = 'timeline' | 'map';

/** What a trip's route selects with its `view` and `spotId` parameters. */
export interface TripViewParameters {
  view: TripViewName;
  /** The spot that the Map opens on. */
  focusedSpotId?: string;
}

export type SpotOf<TripDay extends Day> = TripDay['spots'][number];

/** What TripView shows of a trip besides its days. */
export interface TripOverview {
  title: string;
  summary: string | null;
  timeZone: string;
  cover: PhotoReference | null;
  startDate: string | null;
  endDate: string | null;
  figures: TripFigures;
}

/** Makes the rows editable. Rows are memoised, so both callbacks must keep their identity. */
export interface TimelineEditing {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onToggleSpots: (spotIds: string[]) => void;
  /** Moves a spot by `offset` rows, at most to the first or last row of its day. */
  onMoveSpot: (spotId: string, offset: number) => void;
}

export interface TimelineProps<TripDay extends Day> {
  days: TripDay[];
  /** Every mounted row re-renders when the identity of this callback changes. */
  onSpotPress: (spotId: string) => void;
  onRefresh: () => Promise<unknown>;
  /** Renders a line below a day's title. */
  renderDaySummary?: (day: TripDay) => ReactNode;
  /** Replaces the spot count beside a day's title. */
  renderDayAccessory?: (day: TripDay) => ReactNode;
  /** Rendered beside the time of each row. */
  SpotBadge?: ComponentType<{ spot: SpotOf<TripDay> }>;
  emptyState?: ReactNode;
  editing?: TimelineEditing;
}

/** The props of a sheet that edits the selected spots. */
export interface SelectionSheetProps {
  journal: TripJournal;
  /** In Timeline order. */
  spots: [OwnSpot, ...OwnSpot[]];
  onSaved: () => void;
  onClose: () => void;
}
