import type { ColorSpace } from '../../../../color/types';
import { AppText } from '../../../../components/AppText';
import { PressableScale } from '../../../../components/PressableScale';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../../../components/SegmentedControl';
import { createThemedStyles } from '../../../../theme/theme';
import { MIN_TOUCH_SIZE } from '../../../../theme/tokens';

const SPACE_OPTIONS: SegmentOption<ColorSpace>[] = [
  { value: 'srgb', label: 'sRGB' },
  { value: 'p3', label: 'P3' },
];

interface ColorSpaceControlProps {
  value: ColorSpace;
  /** Shows one P3 switch, which leaves the value field room for its longest code. */
  isCompact: boolean;
  onChange: (space: ColorSpace) => void;
}

export function ColorSpaceControl({
  value,
  isCompact,
  onChange,
}: ColorSpaceControlProps) {
  const styles = useStyles();
  const isP3 = value === 'p3';
  return isCompact ? (
    <PressableScale
      role="switch"
      aria-label="P3"
      aria-checked={isP3}
      onPress={() => onChange(isP3 ? 'srgb' : 'p3')}
      style={[styles.toggle, isP3 && styles.selected]}
    >
      <AppText variant="strong" color={isP3 ? 'accentText' : 'textMuted'}>
        P3
      </AppText>
    </PressableScale>
  ) : (
    <SegmentedControl
      label="Colour space"
      options={SPACE_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  toggle: {
    ...surfaces.control,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: surfaces.selectedControl,
}));
