import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { TripMap } from '@/features/map';
import type { Day } from '@/lib/journal/types';
import { Screen } from '@/shared/components/Screen';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { strings } from '@/shared/constants/strings';
import { shadows, spacing } from '@/shared/constants/theme';

import type { TimelineProps, TripOverview, TripViewName } from '../types';
import { TimelineList } from './TimelineList';
import { TripHeader } from './TripHeader';
import { BackButton, TOP_BAR_HEIGHT, TripTopBar } from './TripTopBar';

interface TripViewProps<TripDay extends Day> extends TimelineProps<TripDay> {
  trip: TripOverview;
  view: TripViewName;
  onViewChange: (view: TripViewName) => void;
  /** The spot that the Map opens on. */
  focusedSpotId?: string;
  /** Follows the dates on the cover, so its text takes the `onPhoto` colour. */
  subtitle?: ReactNode;
  /** Rendered between the cover and the summary, such as an author or a notice. */
  intro?: ReactNode;
  /** Floating IconButtons at the end of the top bar. */
  headerButtons?: ReactNode;
  /** Replaces the whole top bar. */
  topBar?: ReactNode;
  footer?: ReactNode;
}

/** A whole screen with a trip's Timeline and Map. It is read-only without `editing`. */
export function TripView<TripDay extends Day>({
  trip,
  view,
  onViewChange,
  focusedSpotId,
  subtitle,
  intro,
  headerButtons,
  topBar,
  footer,
  ...timelineProps
}: TripViewProps<TripDay>): ReactNode {
  const insets = useSafeAreaInsets();
  const coverEndOffset = useSharedValue(Infinity);
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const isVisible = contentOffset.y < coverEndOffset.get();
    if (isVisible !== isCoverVisible) scheduleOnRN(setIsCoverVisible, isVisible);
  });
  const tabProps = { labels: strings.journal.views, value: view, onChange: onViewChange };

  return (
    <View style={styles.fill}>
      {/* The Timeline stays mounted beneath the Map, to keep its scroll offset. */}
      <View aria-hidden={view === 'map'} collapsable={false} style={styles.fill}>
        <Screen
          isFullBleed
          header={
            view === 'timeline' &&
            (topBar ?? (
              <TripTopBar
                title={trip.title}
                isOverCover={isCoverVisible}
                onShowMap={() => onViewChange('map')}
              >
                {headerButtons}
              </TripTopBar>
            ))
          }
          footer={footer}
        >
          <TimelineList
            {...timelineProps}
            timeZone={trip.timeZone}
            bottomPadding={spacing.sm + (footer ? 0 : insets.bottom)}
            onScroll={handleScroll}
            header={
              <TripHeader
                trip={trip}
                subtitle={subtitle}
                intro={intro}
                tabs={<SegmentedControl {...tabProps} />}
                onCoverLayout={(height) => coverEndOffset.set(height - insets.top - TOP_BAR_HEIGHT)}
              />
            }
          />
        </Screen>
      </View>
      {view === 'map' && (
        <View style={StyleSheet.absoluteFill}>
          <TripMap
            title={trip.title}
            days={timelineProps.days}
            timeZone={trip.timeZone}
            figures={trip.figures}
            focusedSpotId={focusedSpotId}
            onSpotPress={(spot) => timelineProps.onSpotPress(spot.id)}
            header={
              <>
                <BackButton />
                <SegmentedControl {...tabProps} style={styles.floatingTabs} />
              </>
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingTabs: { flex: 1, boxShadow: shadows.floating },
});
