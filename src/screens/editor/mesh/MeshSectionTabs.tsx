import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { createThemedStyles } from '../../../theme/theme';
import {
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../../theme/tokens';
import { formatCount } from '../../../utils/format';
import { useEditor, useEditorState } from '../editorContext';
import type { MeshSection } from '../editorStore';

const SECTIONS: { section: MeshSection; label: string }[] = [
  { section: 'points', label: 'Points' },
  { section: 'folds', label: 'Folds' },
  { section: 'blend', label: 'Blend' },
];

export function MeshSectionTabs() {
  const styles = useStyles();
  const { selectMeshSection } = useEditor();
  const activeSection = useEditorState(state => state.meshSection);
  const countText = useEditorState(({ project, meshSection }) =>
    meshSection === 'folds'
      ? formatCount(project.folds.length, 'fold')
      : formatCount(project.points.length, 'point'),
  );

  return (
    <View style={styles.row}>
      <View role="tablist" aria-label="Mesh sections" style={styles.tabs}>
        {SECTIONS.map(({ section, label }) => (
          <PressableScale
            key={section}
            role="tab"
            aria-label={label}
            aria-selected={section === activeSection}
            onPress={() => selectMeshSection(section)}
            style={styles.tab}
          >
            <AppText
              variant="heading"
              color={section === activeSection ? 'accentText' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
            {section === activeSection && <View style={styles.indicator} />}
          </PressableScale>
        ))}
      </View>
      <AppText
        aria-live="polite"
        variant="captionStrong"
        color="textMuted"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.count}
      >
        {countText}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tabs: { flex: 3, flexDirection: 'row' },
  tab: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: -1,
    height: 3,
    borderRadius: 1.5,
    backgroundColor: colors.accentText,
  },
  count: { flex: 1, textAlign: 'right' },
}));
