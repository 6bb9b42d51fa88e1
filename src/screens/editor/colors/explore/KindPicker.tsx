import { View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { PressableScale } from '../../../../components/PressableScale';
import type { CandidateKind } from '../../../../edits/candidates';
import { createThemedStyles } from '../../../../theme/theme';
import { SPACING } from '../../../../theme/tokens';

const KIND_OPTIONS: { kind: CandidateKind; label: string }[] = [
  { kind: 'variation', label: 'Variations' },
  { kind: 'layout', label: 'Layouts' },
  { kind: 'remix', label: 'Remixes' },
  { kind: 'palette', label: 'Palettes' },
];

interface KindPickerProps {
  value: CandidateKind;
  /** Uses smaller labels, so that all four stay on one row. */
  isCompact: boolean;
  onChange: (kind: CandidateKind) => void;
}

export function KindPicker({ value, isCompact, onChange }: KindPickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Kind of candidate" style={styles.row}>
      {KIND_OPTIONS.map(({ kind, label }) => (
        <PressableScale
          key={kind}
          role="radio"
          aria-label={label}
          aria-checked={kind === value}
          onPress={() => onChange(kind)}
          style={[styles.option, kind === value && styles.selected]}
        >
          <AppText
            variant={isCompact ? 'captionStrong' : 'strong'}
            color={kind === value ? 'accentText' : 'text'}
            isCompact
          >
            {label}
          </AppText>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  option: {
    ...surfaces.control,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: surfaces.selectedControl,
}));
