import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const COLUMN_COUNT = 3;
const CELL_GAP = 2;

interface GridRowProps {
  renderCell: (columnIndex: number) => ReactNode;
}

/** A row of COLUMN_COUNT square cells. */
export function GridRow({ renderCell }: GridRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CELL_GAP, paddingBottom: CELL_GAP },
  cell: { flex: 1, aspectRatio: 1 },
});
