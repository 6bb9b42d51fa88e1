import { Dimensions, StyleSheet, View } from 'react-native';
import { AspectShape } from '../../components/AspectShape';
import { Icon } from '../../components/Icon';
import type { Design } from '../../document/types';
import { getCounterpartAppearance } from '../../edits/counterpart/createCounterpart';
import {
  toggleCustomSize,
  toggleSize,
  type ExportForm,
} from '../../export/exportForm';
import { formatSize } from '../../export/labels';
import { listNamedSizes } from '../../export/namedSizes';
import type { IconName } from '../../theme/iconName';
import type { Size } from '../../utils/geometry';
import { ChoiceTile } from './ChoiceTile';

const COUNTERPART_TILES = {
  light: { label: 'Light too', icon: 'sunny-outline' },
  dark: { label: 'Dark too', icon: 'moon-outline' },
} as const;

function TileIcon({ name, isChecked }: { name: IconName; isChecked: boolean }) {
  return (
    <Icon
      name={name}
      size={22}
      color={isChecked ? 'accentText' : 'textMuted'}
    />
  );
}

interface SetPickerProps {
  design: Design;
  form: ExportForm;
  initialCustomSize: Size;
  onChange: (form: ExportForm) => void;
}

export function SetPicker({
  design,
  form,
  initialCustomSize,
  onChange,
}: SetPickerProps) {
  const namedSizes = listNamedSizes(Dimensions.get('screen'), form.format);
  const appearance = getCounterpartAppearance(design);
  const counterpartTile = COUNTERPART_TILES[appearance];
  const isCustom = form.sizeIds.includes('custom');
  return (
    <View role="group" aria-label="Set" style={styles.grid}>
      {namedSizes.map(({ id, name, size }) => (
        <ChoiceTile
          key={id}
          label={name}
          accessibilityLabel={`${name} ${formatSize(size)}`}
          picture={
            <AspectShape
              aspect={size.width / size.height}
              isSelected={form.sizeIds.includes(id)}
            />
          }
          isChecked={form.sizeIds.includes(id)}
          onPress={() => onChange(toggleSize(form, id))}
        />
      ))}
      <ChoiceTile
        label="Custom"
        accessibilityLabel="Custom"
        picture={<TileIcon name="crop-outline" isChecked={isCustom} />}
        isChecked={isCustom}
        onPress={() => onChange(toggleCustomSize(form, initialCustomSize))}
      />
      <ChoiceTile
        label={counterpartTile.label}
        accessibilityLabel={`${counterpartTile.label}: add a ${appearance} version of each size`}
        picture={
          <TileIcon
            name={counterpartTile.icon}
            isChecked={form.hasCounterpart}
          />
        }
        isChecked={form.hasCounterpart}
        onPress={() =>
          onChange({ ...form, hasCounterpart: !form.hasCounterpart })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
