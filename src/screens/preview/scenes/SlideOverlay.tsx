import { StyleSheet, View } from 'react-native';
import { FLEX_ALIGNMENTS, type SceneOverlayProps } from './sceneProps';
import { MeasuredText, SceneText } from './SceneText';

export function SlideOverlay({
  size,
  alignment,
  color,
  inverseColor,
  onTextLayout,
}: SceneOverlayProps) {
  const unit = size.width / 100;
  const alignItems = FLEX_ALIGNMENTS[alignment];
  const pageNumberStyle = {
    margin: 3.5 * unit,
    paddingHorizontal: 1.8 * unit,
    paddingVertical: 0.7 * unit,
    borderRadius: 3 * unit,
    backgroundColor: color,
  };

  return (
    <View style={[styles.slide, { alignItems, paddingHorizontal: 8 * unit }]}>
      <MeasuredText
        onLayout={onTextLayout}
        style={{ alignItems, gap: 1.8 * unit }}
      >
        <SceneText variant="strong" fontSize={2.1 * unit} color={color}>
          YOUR COMPANY
        </SceneText>
        <SceneText
          variant="title"
          fontSize={8.4 * unit}
          alignment={alignment}
          color={color}
        >
          {'The year\nin review'}
        </SceneText>
        <SceneText variant="body" fontSize={2.6 * unit} color={color}>
          What we made and what is next
        </SceneText>
      </MeasuredText>
      <View aria-hidden style={[styles.pageNumber, pageNumberStyle]}>
        <SceneText variant="strong" fontSize={2 * unit} color={inverseColor}>
          1 / 12
        </SceneText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { flex: 1, justifyContent: 'center' },
  pageNumber: { position: 'absolute', right: 0, bottom: 0 },
});
