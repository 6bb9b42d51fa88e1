import { StyleSheet, View } from 'react-native';
import NativeLinearGradient from 'react-native-linear-gradient';
import type { LinearGradientProps } from '../services/platformViews';

/** The library's legacy view mishandles layout on the New Architecture, so a `View` takes the style. */
export function LinearGradient({ style, ...gradient }: LinearGradientProps) {
  return (
    <View style={[styles.clip, style]}>
      <NativeLinearGradient {...gradient} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
