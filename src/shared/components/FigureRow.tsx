import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { Text } from './Text';

interface FigureRowProps {
  figures: { value: string; unit: string }[];
}

export function FigureRow({ figures }: FigureRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map(({ value, unit }, index) => (
        <Fragment key={unit}>
          {index > 0 && <View style={styles.separator} />}
          <View accessible aria-label={`${value} ${unit}`} style={styles.figure}>
            <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </Text>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {unit}
            </Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: 64, alignItems: 'center' },
  separator: { width: 1, height: 28, backgroundColor: colors.outline },
}));
