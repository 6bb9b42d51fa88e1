import { StyleSheet, View } from 'react-native';
import type { SceneOverlayProps } from './sceneProps';
import { MeasuredText, SceneText } from './SceneText';

export function SlideOverlay({ size, color, onTextLayout }: SceneOverlayProps) {
  const unit = size.width / 100;
  return (
    <View
      style={[
        styles.slide,
        { paddingHorizontal: 7 * unit, paddingVertical: 4.5 * unit },
      ]}
    >
      <View
        style={{ width: 6 * unit, height: 0.6 * unit, backgroundColor: color }}
      />
      <MeasuredText
        onLayout={onTextLayout}
        style={[styles.title, { gap: 1.6 * unit }]}
      >
        <SceneText variant="title" fontSize={8.4 * unit} color={color}>
          {'The year\nin review'}
        </SceneText>
        <SceneText variant="body" fontSize={2.9 * unit} color={color}>
          What we made and what is next
        </SceneText>
      </MeasuredText>
      <View aria-hidden style={styles.footer}>
        <SceneText variant="strong" fontSize={2 * unit} color={color}>
          Your company
        </SceneText>
        <SceneText variant="strong" fontSize={2 * unit} color={color}>
          01
        </SceneText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { flex: 1, justifyContent: 'space-between' },
  title: { alignSelf: 'flex-start' },
  footer: { flexDirection: 'row', justifyContent: 'space-between' },
});
