import { StyleSheet, View } from 'react-native';
import { getGridPositions } from '../../../../document/meshGrid';
import type { ColorRole } from '../../../../theme/colors';
import { useTheme } from '../../../../theme/theme';

const PICTURE_SIZE = 25;
const DOT_SIZE = 3;

interface GridPictureProps {
  columnCount: number;
  rowCount: number;
  color: ColorRole;
}

export function GridPicture({
  columnCount,
  rowCount,
  color,
}: GridPictureProps) {
  const backgroundColor = useTheme().colors[color];
  return (
    <View style={styles.picture}>
      {getGridPositions(columnCount, rowCount).map(({ x, y }, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor, left: x * PICTURE_SIZE, top: y * PICTURE_SIZE },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
  },
});
