import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Color } from '../../color/types';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { PaletteBar } from '../../components/PaletteBar';
import { Sheet } from '../../components/Sheet';
import { ColorListField } from '../palettes/ColorListField';
import { useColorListForm } from '../palettes/useColorListForm';
import { ColorSheet } from './ColorSheet';
import { ViewButton } from './ViewButton';

const SAMPLE_SIZE = 22;

interface ColorControlProps {
  colors: Color[] | null;
  hasLabel: boolean;
  onChange: (colors: Color[] | null) => void;
}

export function ColorControl({
  colors,
  hasLabel,
  onChange,
}: ColorControlProps) {
  const [openSheet, setOpenSheet] = useState<'palettes' | 'paste' | null>(null);
  const form = useColorListForm([]);
  const closeSheet = () => setOpenSheet(null);

  const selectColors = (selectedColors: Color[] | null) => {
    closeSheet();
    onChange(selectedColors);
  };
  const submitPastedColors = () => {
    if (form.validateList()) {
      selectColors(form.colorList.colors);
    }
  };

  return (
    <>
      <ViewButton
        label="Colours"
        hasLabel={hasLabel}
        accessibilityLabel={`Colours, ${colors ? `${colors.length} chosen` : 'As designed'}`}
        picture={
          colors ? (
            <View style={styles.sample}>
              <PaletteBar colors={colors} height={SAMPLE_SIZE} />
            </View>
          ) : (
            <Icon name="color-palette-outline" size={18} />
          )
        }
        isActive={colors !== null}
        onPress={() => setOpenSheet('palettes')}
      />
      {openSheet === 'palettes' && (
        <ColorSheet
          colors={colors}
          onSelect={selectColors}
          onPaste={() => setOpenSheet('paste')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'paste' && (
        <Sheet
          title="Paste colours"
          onClose={closeSheet}
          footer={
            <Button
              variant="primary"
              icon="checkmark"
              label="Show presets"
              onPress={submitPastedColors}
            />
          }
        >
          <ColorListField form={form} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ sample: { width: SAMPLE_SIZE } });
