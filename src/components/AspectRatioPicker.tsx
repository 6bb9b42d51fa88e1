import { View } from 'react-native';
import {
  ASPECT_RATIO_VALUES,
  ASPECT_RATIOS,
  type AspectRatio,
} from '../document/aspectRatio';
import { createThemedStyles } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { AspectShape } from './AspectShape';
import { PressableScale } from './PressableScale';

interface AspectRatioPickerProps {
  value: AspectRatio;
  onChange: (aspectRatio: AspectRatio) => void;
  /** For a column too narrow for six touch targets. */
  hasTwoRows?: boolean;
}

export function AspectRatioPicker({
  value,
  onChange,
  hasTwoRows,
}: AspectRatioPickerProps) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label="Aspect ratio"
      style={[styles.row, hasTwoRows && styles.wrappedRow]}
    >
      {ASPECT_RATIOS.map(ratio => {
        const isSelected = ratio === value;
        return (
          <PressableScale
            key={ratio}
            role="radio"
            aria-label={ratio}
            aria-checked={isSelected}
            onPress={() => onChange(ratio)}
            style={[
              styles.option,
              hasTwoRows && styles.wideOption,
              isSelected && styles.selectedOption,
            ]}
          >
            <AspectShape
              aspect={ASPECT_RATIO_VALUES[ratio]}
              isSelected={isSelected}
            />
            <AppText
              variant="captionStrong"
              color={isSelected ? 'accentText' : 'text'}
              isCompact
            >
              {ratio}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  row: { flexDirection: 'row', gap: 5 },
  wrappedRow: { flexWrap: 'wrap' },
  option: {
    ...surfaces.control,
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  wideOption: { flexBasis: '30%' },
  selectedOption: surfaces.selectedControl,
}));
