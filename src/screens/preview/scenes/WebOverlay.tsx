import { StyleSheet, View } from 'react-native';
import { BrowserFrame } from './BrowserFrame';
import { FLEX_ALIGNMENTS, type SceneOverlayProps } from './sceneProps';
import { MeasuredText, SceneText } from './SceneText';

const NAVIGATION_LINKS = ['Product', 'Pricing', 'About'];

export function WebOverlay({
  size,
  alignment,
  color,
  inverseColor,
  onTextLayout,
}: SceneOverlayProps) {
  const unit = Math.min(size.width, 1.3 * size.height) / 100;
  const alignItems = FLEX_ALIGNMENTS[alignment];
  const marginHorizontal = 0.07 * size.width;
  // Text outside `MeasuredText` has a fill of its own, so the figure covers all text on the artwork.
  const pillStyle = {
    paddingHorizontal: 4.5 * unit,
    paddingVertical: 2.2 * unit,
    borderRadius: 5 * unit,
    backgroundColor: color,
  };

  return (
    <View
      style={[
        styles.header,
        { alignItems, paddingTop: 11 * unit, gap: 4.5 * unit },
      ]}
    >
      <BrowserFrame />
      <View
        aria-hidden
        style={[
          styles.navigation,
          pillStyle,
          { margin: 3.5 * unit, gap: 4 * unit },
        ]}
      >
        <View style={{ marginRight: 10 * unit }}>
          <SceneText variant="title" fontSize={4.2 * unit} color={inverseColor}>
            Your brand
          </SceneText>
        </View>
        {NAVIGATION_LINKS.map(link => (
          <SceneText
            key={link}
            variant="body"
            fontSize={3.1 * unit}
            color={inverseColor}
          >
            {link}
          </SceneText>
        ))}
      </View>
      <MeasuredText
        onLayout={onTextLayout}
        style={{ alignItems, marginHorizontal, gap: 2.4 * unit }}
      >
        <SceneText
          alignment={alignment}
          variant="title"
          fontSize={10.5 * unit}
          color={color}
        >
          {'Start with a\nbright idea'}
        </SceneText>
        <SceneText variant="body" fontSize={3.6 * unit} color={color}>
          One line about what you offer.
        </SceneText>
      </MeasuredText>
      <View aria-hidden style={[pillStyle, { marginHorizontal }]}>
        <SceneText variant="strong" fontSize={3.4 * unit} color={inverseColor}>
          Get started
        </SceneText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, justifyContent: 'center' },
  navigation: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
  },
});
