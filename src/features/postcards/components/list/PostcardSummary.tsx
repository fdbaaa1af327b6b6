import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import type { PrintedCard } from '../../types';
import { CardPhoto } from '../card/CardPhoto';

interface PostcardSummaryProps {
  /** Null if the photo has been deleted, and undefined while it loads. */
  card: PrintedCard | null | undefined;
  title: string;
  onPress: () => void;
  /** The line below the title. */
  children: ReactNode;
}

/** The pressable head of a draft or an order in the list. */
export function PostcardSummary({
  card,
  title,
  onPress,
  children,
}: PostcardSummaryProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.summary}>
      <View style={styles.thumbnail}>
        {card && <CardPhoto card={card} size="small" />}
        {card === null && <Icon icon={ImageOff} color="textSecondary" />}
      </View>
      <View style={styles.texts}>
        <Text variant="subtitle" numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.detail}>{children}</View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  thumbnail: {
    width: 102,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: spacing.xs,
    backgroundColor: colors.surfaceVariant,
  },
  texts: { flex: 1, gap: 2 },
  detail: { flexDirection: 'row' },
}));
