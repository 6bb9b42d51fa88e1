import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Color } from '../../color/types';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PaletteBar } from '../../components/PaletteBar';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MIN_CLUSTER_FRACTION } from '../../photo/extractPalette';
import type { Photo } from '../../photo/loadPhoto';
import { hasMinorColors } from '../../photo/minorColors';
import { PHOTO_SWATCH_COUNTS } from '../../photo/projectFromPhoto';
import { formatCount, formatPercent } from '../../utils/format';
import { KeepPaletteButton } from '../palettes/KeepPaletteButton';

const COUNT_OPTIONS = PHOTO_SWATCH_COUNTS.map(value => ({
  value,
  label: String(value),
}));

interface ShortfallNoticeProps {
  photo: Photo;
  palette: Color[];
}

/** Says why the palette has fewer swatches than were asked for. */
function ShortfallNotice({ photo, palette }: ShortfallNoticeProps) {
  if (!hasMinorColors(photo.sample, palette)) {
    const countText = formatCount(palette.length, 'distinct colour');
    return <Notice tone="info" message={`This image has only ${countText}`} />;
  }
  return (
    <Notice
      tone="info"
      message="The other colours cover too little of this image"
      detail={`A swatch needs ${formatPercent(MIN_CLUSTER_FRACTION)} of it. Choose a copy that is cropped closer.`}
    />
  );
}

interface PaletteCardProps {
  /** Null until an image is picked. */
  photo: Photo | null;
  palette: Color[];
  swatchCount: number;
  onChangeSwatchCount: (swatchCount: number) => void;
  style: StyleProp<ViewStyle>;
}

export function PaletteCard({
  photo,
  palette,
  swatchCount,
  onChangeSwatchCount,
  style,
}: PaletteCardProps) {
  return (
    <Card style={style}>
      <SectionHeader icon="color-palette" title="Swatches" caption="How many" />
      {photo && (
        <View style={styles.paletteRow}>
          <View style={styles.palette}>
            <PaletteBar colors={palette} />
          </View>
          <KeepPaletteButton colors={palette} suggestedName="From image" />
        </View>
      )}
      <SegmentedControl
        label="Number of swatches"
        options={COUNT_OPTIONS}
        value={swatchCount}
        onChange={onChangeSwatchCount}
      />
      {photo && palette.length < swatchCount && (
        <ShortfallNotice photo={photo} palette={palette} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  paletteRow: { flexDirection: 'row', gap: 6 },
  palette: { flex: 1 },
});
