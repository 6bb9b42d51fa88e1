import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { BROWSER_EDGE_HEIGHT } from '../previewLayout';
import { SceneText } from './SceneText';

/** Draws a browser window round its parent, outside the parent's bounds. */
export function BrowserFrame() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <>
      <View aria-hidden style={[styles.edge, styles.toolBar]}>
        <View style={styles.windowButton} />
        <View style={styles.windowButton} />
        <View style={styles.windowButton} />
        <View style={styles.address}>
          <Icon name="lock-closed" size={9} color="textMuted" />
          <SceneText variant="body" fontSize={11} color={colors.textMuted}>
            example.com
          </SceneText>
        </View>
        <Icon name="add" size={16} color="textMuted" />
      </View>
      <View style={[styles.edge, styles.page]}>
        <View style={styles.pageCard} />
        <View style={styles.pageCard} />
        <View style={styles.pageCard} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: BROWSER_EDGE_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: 12,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  toolBar: {
    top: -BROWSER_EDGE_HEIGHT,
    alignItems: 'center',
    gap: 5,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
  },
  windowButton: {
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.track,
  },
  address: {
    flex: 1,
    height: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginHorizontal: SPACING.sm,
    borderRadius: 7,
    overflow: 'hidden',
    backgroundColor: colors.panel,
  },
  page: {
    // Overlaps the artwork by a point, which hides the seam at fractional densities.
    bottom: 1 - BROWSER_EDGE_HEIGHT,
    gap: SPACING.sm,
    paddingTop: 12,
    borderBottomLeftRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
  },
  pageCard: {
    flex: 1,
    borderTopLeftRadius: RADIUS.badge,
    borderTopRightRadius: RADIUS.badge,
    backgroundColor: colors.panel,
  },
}));
