import { Dimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AspectShape } from '../../components/AspectShape';
import { PressableScale } from '../../components/PressableScale';
import { listNamedSizes } from '../../export/customSize';
import type { ExportFormat } from '../../export/formats';
import { formatSize } from '../../export/labels';
import { isSameSize } from '../../export/sizes';
import { useFontScale } from '../../hooks/useFontScale';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { type Size } from '../../utils/geometry';

/** At the default text size. */
const MIN_OPTION_WIDTH = 140;

function getScreenPixelSize(): Size {
  const { width, height, scale } = Dimensions.get('screen');
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

interface NamedSizePickerProps {
  format: ExportFormat;
  value: Size | null;
  onChange: (size: Size) => void;
}

export function NamedSizePicker({
  format,
  value,
  onChange,
}: NamedSizePickerProps) {
  const styles = useStyles();
  const flexBasis = MIN_OPTION_WIDTH * useFontScale();
  return (
    <View role="radiogroup" aria-label="Common sizes" style={styles.grid}>
      {listNamedSizes(getScreenPixelSize(), format).map(({ name, size }) => {
        const isSelected = value !== null && isSameSize(size, value);
        return (
          <PressableScale
            key={name}
            role="radio"
            aria-label={`${name} ${formatSize(size)}`}
            aria-checked={isSelected}
            onPress={() => onChange(size)}
            style={[
              styles.option,
              { flexBasis },
              isSelected && styles.selectedOption,
            ]}
          >
            <AspectShape
              aspect={size.width / size.height}
              isSelected={isSelected}
            />
            <View style={styles.labels}>
              <AppText
                variant="strong"
                color={isSelected ? 'accentText' : 'text'}
              >
                {name}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {formatSize(size)}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    ...surfaces.control,
    flexGrow: 1,
    minWidth: '40%',

    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
  },
  selectedOption: surfaces.selectedControl,
  labels: { flex: 1 },
}));
