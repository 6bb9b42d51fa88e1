import { Image, StyleSheet } from 'react-native';
import checkerTile from '../assets/checkerTile.webp';

/** Fills its parent with the pattern that shows through translucent colour. */
export function Checkerboard() {
  return (
    <Image
      aria-hidden
      source={checkerTile}
      resizeMode="repeat"
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', width: '100%', height: '100%' },
});
