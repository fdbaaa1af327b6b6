import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../constants/theme';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Card } from './Card';
import { Text } from './Text';

interface ListSectionProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with separators between them. */
export function ListSection({ title, children }: ListSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="caption" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.separated}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  separated: { borderTopWidth: 1, borderTopColor: colors.outline },
}));
