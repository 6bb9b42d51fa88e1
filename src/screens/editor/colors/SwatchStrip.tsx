import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { SwatchButton } from '../../../components/SwatchButton';
import { getSwatchColor } from '../../../edits/swatches';
import { createThemedStyles } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { LockSwatchButton, RemoveSwatchButton } from './swatchControls';
import { formatSwatchLabel, type SwatchListProps } from './swatchListProps';

/** A scrolling row of swatches, each above its lock or, on request, its remove button. */
export function SwatchStrip({ palette, onEdit, onAdd }: SwatchListProps) {
  const styles = useStyles();
  const [isRemoving, setIsRemoving] = useState(false);
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasPendingScroll = useRef(false);

  const handleAdd = () => {
    hasPendingScroll.current = true;
    setIsRemoving(false);
    onAdd();
  };

  const revealAddedSwatch = () => {
    if (hasPendingScroll.current) {
      hasPendingScroll.current = false;
      scrollView.current?.scrollToEnd();
    }
  };

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealAddedSwatch}
        contentContainerStyle={styles.swatches}
      >
        {palette.map((swatch, index) => (
          <View key={index}>
            <SwatchButton
              swatch={getSwatchColor(swatch)}
              label={formatSwatchLabel(swatch, index)}
              onPress={() => onEdit(index)}
            />
            {isRemoving ? (
              <RemoveSwatchButton swatchIndex={index} />
            ) : (
              <LockSwatchButton
                swatchIndex={index}
                isLocked={swatch.locked === true}
              />
            )}
          </View>
        ))}
      </ScrollView>
      <View style={styles.tools}>
        <IconButton icon="add" label="Add swatch" onPress={handleAdd} />
        <IconButton
          icon={isRemoving ? 'checkmark' : 'trash-outline'}
          label={isRemoving ? 'Finish removing' : 'Remove swatches'}
          color={isRemoving ? 'accentText' : 'text'}
          onPress={() => setIsRemoving(!isRemoving)}
          style={isRemoving && styles.activeTool}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', marginLeft: -SPACING.md },
  swatches: { paddingLeft: 10, paddingRight: SPACING.xs },
  tools: {
    paddingLeft: SPACING.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  activeTool: { backgroundColor: colors.accentTint },
}));
