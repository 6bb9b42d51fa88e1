import type { StyleProp, ViewStyle } from 'react-native';
import type { Color } from '../../color/types';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PaletteBar } from '../../components/PaletteBar';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { PHOTO_SWATCH_COUNTS } from '../../photo/projectFromPhoto';
import { formatCount } from '../../utils/format';

const COUNT_OPTIONS = PHOTO_SWATCH_COUNTS.map(value => ({
  value,
  label: String(value),
}));

interface PaletteCardProps {
  /** Undefined until an image is picked. */
  palette: Color[] | undefined;
  swatchCount: number;
  onChangeSwatchCount: (swatchCount: number) => void;
  style: StyleProp<ViewStyle>;
}

export function PaletteCard({
  palette,
  swatchCount,
  onChangeSwatchCount,
  style,
}: PaletteCardProps) {
  return (
    <Card style={style}>
      <SectionHeader icon="color-palette" title="Swatches" caption="How many" />
      {palette && <PaletteBar colors={palette} />}
      <SegmentedControl
        label="Number of swatches"
        options={COUNT_OPTIONS}
        value={swatchCount}
        onChange={onChangeSwatchCount}
      />
      {palette && palette.length < swatchCount && (
        <Notice
          tone="info"
          message={`This image has only ${formatCount(palette.length, 'distinct colour')}`}
        />
      )}
    </Card>
  );
}
