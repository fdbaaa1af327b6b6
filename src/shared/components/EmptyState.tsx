import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '../constants/theme';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Icon, type IconComponent } from './Icon';
import { JournalIllustration } from './JournalIllustration';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Shown in a postmark ring, in place of the large illustration. */
  icon?: IconComponent;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Centres itself in its parent, which should scroll and have no horizontal padding. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={styles.outerRing}>
          <View style={styles.innerRing}>
            <Icon icon={icon} size={32} color="accent" />
          </View>
        </View>
      ) : (
        <JournalIllustration />
      )}
      <View style={styles.column}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.column}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    paddingVertical: spacing.lg,
  },
  outerRing: {
    padding: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    transform: [{ rotate: '-8deg' }],
  },
  innerRing: {
    padding: spacing.screen,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  column: { width: '80%', maxWidth: 320, gap: spacing.sm },
}));
