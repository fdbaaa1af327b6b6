import type { LucideProps } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconComponent } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { strings } from '@/shared/constants/strings';
import { radius, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import type { ShareTarget } from '../types';

/** Draws `pathData` in Lucide's style, because Lucide has no brand icons. */
function createStrokeIcon(pathData: string): IconComponent {
  return function StrokeIcon({ size, color, strokeWidth }: LucideProps) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Path
          d={pathData}
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

const TARGETS = [
  { target: 'facebook', icon: createStrokeIcon('M17 3h-2a4 4 0 0 0-4 4v14M7 11h9') },
  { target: 'twitter', icon: createStrokeIcon('M4 4h4.5L20 20h-4.5zM19 4l-5.8 6.6M5 20l5.8-6.6') },
  { target: 'email', icon: Mail },
  { target: 'system', icon: Share },
] as const;

interface ShareTargetRowProps {
  onSelect: (target: ShareTarget) => void;
}

export function ShareTargetRow({ onSelect }: ShareTargetRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {TARGETS.map(({ target, icon }) => (
        <Touchable key={target} onPress={() => onSelect(target)} style={styles.target}>
          <View style={styles.circle}>
            <Icon icon={icon} size={24} color="onPrimary" />
          </View>
          <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.2}>
            {strings.sharing.targets[target]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', paddingVertical: spacing.sm },
  target: { flex: 1, alignItems: 'center', gap: spacing.sm },
  circle: { padding: spacing.lg, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
