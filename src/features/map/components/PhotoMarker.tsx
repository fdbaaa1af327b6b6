import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MapMarker } from '@/lib/adapters/maps';
import { Photo } from '@/shared/components/Photo';
import { Text } from '@/shared/components/Text';
import { type ColorScheme, fonts, radius, shadows, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { formatNumber } from '@/shared/utils/numberFormat';

import {
  MARKER_LABEL_GAP_PX,
  MARKER_LABEL_HEIGHT_PX,
  MARKER_LABEL_PADDING_PX,
  MARKER_PHOTO_SIZE_PX,
} from '../constants';
import type { Cluster, MarkerLabel } from '../types';
import { formatCluster } from '../utils/stopFormat';

/** Space for the count and the shadow, which the map would clip outside the marker's size. */
const MARGIN_PX = 10;
const MARKER_SIZE_PX = MARKER_PHOTO_SIZE_PX + 2 * MARGIN_PX;
const BORDER_WIDTH_PX = 3;
const COUNT_SIZE_PX = 22;

interface MarkerAppearance {
  cluster: Cluster;
  label: MarkerLabel | null;
  isHighlighted: boolean;
}

interface PhotoMarkerProps extends MarkerAppearance {
  onPhotoDisplay: () => void;
}

function PhotoMarker({
  cluster,
  label,
  isHighlighted,
  onPhotoDisplay,
}: PhotoMarkerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.marker, label?.side === 'left' && styles.reversed]}>
      <View style={[styles.frame, isHighlighted && styles.highlighted]}>
        <Photo
          photo={cluster.leadStop.spot}
          size="small"
          transition={0}
          onDisplay={onPhotoDisplay}
          style={styles.photo}
        />
        {cluster.stops.length > 1 && (
          <View style={styles.count}>
            <Text color="onPrimary" allowFontScaling={false} style={styles.text}>
              {formatNumber(cluster.stops.length)}
            </Text>
          </View>
        )}
      </View>
      {label && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.text, styles.label, label.isOnLine && styles.opaqueLabel]}
        >
          {label.text}
        </Text>
      )}
    </View>
  );
}

/** Returns the view of a cluster's marker, anchored at the centre of its photo. */
export function buildMarkerContent(
  appearance: MarkerAppearance,
  scheme: ColorScheme,
): Omit<MapMarker, 'id' | 'position' | 'onPress'> {
  const { cluster, label, isHighlighted } = appearance;
  const labelSpacePx = label ? MARKER_LABEL_GAP_PX + label.width : 0;
  return {
    size: { width: MARKER_SIZE_PX + labelSpacePx, height: MARKER_SIZE_PX },
    anchor: {
      x: MARKER_SIZE_PX / 2 + (label?.side === 'left' ? labelSpacePx : 0),
      y: MARKER_SIZE_PX / 2,
    },
    accessibilityLabel: formatCluster(cluster),
    contentKey: JSON.stringify([cluster.stops.length, label, isHighlighted, scheme]),
    renderContent: (requestRedraw) => (
      <PhotoMarker {...appearance} onPhotoDisplay={requestRedraw} />
    ),
  };
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: MARKER_LABEL_GAP_PX,
    padding: MARGIN_PX,
  },
  reversed: { flexDirection: 'row-reverse' },
  frame: {
    width: MARKER_PHOTO_SIZE_PX,
    height: MARKER_PHOTO_SIZE_PX,
    padding: BORDER_WIDTH_PX,
    borderRadius: radius.control,
    backgroundColor: colors.onPhoto,
    boxShadow: shadows.floating,
  },
  highlighted: { backgroundColor: colors.accent },
  photo: { flex: 1, borderRadius: radius.control - BORDER_WIDTH_PX },
  count: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    minWidth: COUNT_SIZE_PX,
    height: COUNT_SIZE_PX,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  text: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: MARKER_LABEL_HEIGHT_PX },
  label: { flexShrink: 1, paddingHorizontal: MARKER_LABEL_PADDING_PX },
  opaqueLabel: { borderRadius: radius.small, backgroundColor: colors.surface },
}));
