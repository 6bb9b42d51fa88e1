import { StyleSheet, View } from 'react-native';
import { BrowserFrame } from './BrowserFrame';
import type { SceneOverlayProps } from './sceneProps';
import { MeasuredText, SceneText } from './SceneText';

const NAVIGATION_LINKS = ['Product', 'Pricing', 'About'];

export function WebOverlay({
  size,
  color,
  inverseColor,
  onTextLayout,
}: SceneOverlayProps) {
  const unit = Math.min(size.width, 1.3 * size.height) / 100;
  const buttonStyle = {
    paddingHorizontal: 4.5 * unit,
    paddingVertical: 2.2 * unit,
    borderRadius: 5 * unit,
    backgroundColor: color,
  };

  return (
    <View style={[styles.header, { paddingTop: 7 * unit, gap: 4.5 * unit }]}>
      <BrowserFrame />
      <View
        aria-hidden
        style={[styles.navigation, { padding: 4.5 * unit, gap: 4 * unit }]}
      >
        <View style={styles.brand}>
          <SceneText variant="title" fontSize={4.2 * unit} color={color}>
            Your brand
          </SceneText>
        </View>
        {NAVIGATION_LINKS.map(link => (
          <SceneText
            key={link}
            variant="body"
            fontSize={3.1 * unit}
            color={color}
          >
            {link}
          </SceneText>
        ))}
      </View>
      <MeasuredText onLayout={onTextLayout} style={{ gap: 2.4 * unit }}>
        <SceneText
          isCentered
          variant="title"
          fontSize={10.5 * unit}
          color={color}
        >
          {'Start with a\nbright idea'}
        </SceneText>
        <SceneText
          isCentered
          variant="body"
          fontSize={3.6 * unit}
          color={color}
        >
          One line about what you offer.
        </SceneText>
      </MeasuredText>
      <View aria-hidden style={buttonStyle}>
        <SceneText variant="strong" fontSize={3.4 * unit} color={inverseColor}>
          Get started
        </SceneText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  navigation: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  brand: { flex: 1 },
});
