import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import type { Size } from '../../utils/geometry';

const CELLS_ON_LONG_EDGE = 12;

/** Shows through translucent artwork. */
export function Checkerboard({ width, height }: Size) {
  const styles = useStyles();
  const cellSize = Math.max(width, height) / CELLS_ON_LONG_EDGE;
  const darkCells = Array.from(
    { length: CELLS_ON_LONG_EDGE ** 2 },
    (_, index) => ({
      row: Math.floor(index / CELLS_ON_LONG_EDGE),
      column: index % CELLS_ON_LONG_EDGE,
    }),
  ).filter(({ row, column }) => (row + column) % 2 === 0);

  return (
    <View style={[StyleSheet.absoluteFill, styles.board]}>
      {darkCells.map(({ row, column }) => (
        <View
          key={`${row}:${column}`}
          style={[
            styles.cell,
            {
              top: row * cellSize,
              left: column * cellSize,
              width: cellSize,
              height: cellSize,
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  board: { overflow: 'hidden', backgroundColor: colors.checkerLight },
  cell: { position: 'absolute', backgroundColor: colors.checkerDark },
}));
