import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TripMap } from '@/features/map';
import type { Day } from '@/lib/journal/types';
import { FloatingBackButton } from '@/shared/components/FloatingBackButton';
import { Screen } from '@/shared/components/Screen';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { strings } from '@/shared/constants/strings';
import { shadows, spacing } from '@/shared/constants/theme';
import { useColors } from '@/shared/theme/ThemeContext';

import { useHeaderScroll } from '../hooks/useHeaderScroll';
import type { TimelineProps, TripOverview, TripViewName, TripViewParameters } from '../types';
import type { TimelineItem } from '../utils/timelineItems';
import { TimelineList } from './TimelineList';
import { TripHeader } from './TripHeader';
import { TripTopBar } from './TripTopBar';

interface TripViewProps<TripDay extends Day> extends TimelineProps<TripDay>, TripViewParameters {
  trip: TripOverview;
  onViewChange: (view: TripViewName) => void;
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
  const colors = useColors();
  const isSelecting = Boolean(timelineProps.editing?.selectedIds);
  const { listRef, isCoverVisible, onScroll, onCoverLayout, onHeaderLayout } =
    useHeaderScroll<TimelineItem<TripDay>>(isSelecting);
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
            bottomPadding={spacing.lg + (footer ? 0 : insets.bottom)}
            listRef={listRef}
            onScroll={onScroll}
            header={
              <TripHeader
                trip={trip}
                subtitle={subtitle}
                intro={intro}
                tabs={<SegmentedControl {...tabProps} />}
                onLayout={onHeaderLayout}
                onCoverLayout={onCoverLayout}
              />
            }
          />
          {footer && (
            <LinearGradient
              colors={[`${colors.background}00`, colors.background]}
              style={styles.footerFade}
            />
          )}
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
                <FloatingBackButton />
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
  footerFade: { height: spacing.screen, marginTop: -spacing.screen, pointerEvents: 'none' },
  floatingTabs: { flex: 1, boxShadow: shadows.floating },
});
