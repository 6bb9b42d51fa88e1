import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { showToast } from '../../../components/Toast';
import { createRemix } from '../../../edits/remix';
import { shufflePalette } from '../../../edits/shuffle';
import { createVariation } from '../../../edits/variation';
import { SPACING } from '../../../theme/tokens';
import { useEditor } from '../editorContext';
import { usePanelShape } from '../usePanelShape';
import type { ColorSheetName } from './ColorSheets';
import { CounterpartButton } from './CounterpartButton';

const RANDOM_EDITS = [
  { label: 'Shuffle palette', icon: 'shuffle', generate: shufflePalette },
  { label: 'Variation', icon: 'color-wand-outline', generate: createVariation },
  { label: 'Remix', icon: 'swap-horizontal', generate: createRemix },
] as const;

const SHEETS = [
  { label: 'Palettes', icon: 'color-palette-outline' },
  { label: 'Explore', icon: 'apps-outline' },
] as const;

type RandomEdit = (typeof RANDOM_EDITS)[number];

interface PaletteActionsProps {
  onOpenSheet: (name: ColorSheetName) => void;
}

export function PaletteActions({ onOpenSheet }: PaletteActionsProps) {
  const { store, applyEdit } = useEditor();
  const { isNarrow, isTall } = usePanelShape();
  const hasIcons = isTall || !isNarrow;

  const applyRandomEdit = ({ label, generate }: RandomEdit) => {
    const { project } = store.getState();
    const editedProject = generate(project, Math.random);
    if (editedProject === project) {
      showToast(
        generate === createRemix
          ? 'Remix needs two different colours'
          : `${label} needs more unlocked colours`,
      );
    } else {
      applyEdit(label, () => editedProject);
    }
  };

  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        {RANDOM_EDITS.map((edit, index) => (
          <Button
            key={edit.label}
            label={edit.label}
            icon={hasIcons ? edit.icon : undefined}
            isRepeatable
            onPress={() => applyRandomEdit(edit)}
            style={[styles.button, isTall && index === 0 && styles.wholeRow]}
          />
        ))}
      </View>
      <View style={styles.row}>
        {SHEETS.map(sheet => (
          <Button
            key={sheet.label}
            label={sheet.label}
            icon={hasIcons ? sheet.icon : undefined}
            onPress={() => onOpenSheet(sheet.label)}
            style={styles.button}
          />
        ))}
        <CounterpartButton hasIcon={hasIcons} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  wholeRow: { width: '100%' },
  button: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
