import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AspectShape } from '../../components/AspectShape';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { Sheet } from '../../components/Sheet';
import {
  ASPECT_RATIO_VALUES,
  type AspectRatio,
} from '../../document/aspectRatio';
import type { IconName } from '../../theme/iconName';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

interface Shape {
  aspectRatio: AspectRatio | null;
  label: string;
  description: string;
  icon: IconName;
}

export const ORIGINAL_SHAPE: Shape = {
  aspectRatio: null,
  label: 'As designed',
  description: 'Each in its own shape',
  icon: 'crop-outline',
};

export const SHAPES: Shape[] = [
  ORIGINAL_SHAPE,
  {
    aspectRatio: '9:16',
    label: 'Phone',
    description: 'Wallpapers and stories',
    icon: 'phone-portrait-outline',
  },
  {
    aspectRatio: '1:1',
    label: 'Square',
    description: 'Posts and covers',
    icon: 'square-outline',
  },
  {
    aspectRatio: '16:9',
    label: 'Wide',
    description: 'Slides and desktops',
    icon: 'tv-outline',
  },
];

interface ShapeSheetProps {
  value: AspectRatio | null;
  onSelect: (aspectRatio: AspectRatio | null) => void;
  onClose: () => void;
}

export function ShapeSheet({ value, onSelect, onClose }: ShapeSheetProps) {
  const styles = useStyles();
  return (
    <Sheet title="Presets in your shape" onClose={onClose}>
      <View role="radiogroup" aria-label="Shape" style={styles.options}>
        {SHAPES.map(({ aspectRatio, label, description, icon }) => {
          const isSelected = aspectRatio === value;
          return (
            <PressableScale
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              accessibilityHint={description}
              onPress={() => onSelect(aspectRatio)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <View style={styles.picture}>
                {aspectRatio ? (
                  <AspectShape
                    aspect={ASPECT_RATIO_VALUES[aspectRatio]}
                    isSelected={isSelected}
                  />
                ) : (
                  <Icon
                    name={icon}
                    size={26}
                    color={isSelected ? 'accentText' : 'textMuted'}
                  />
                )}
              </View>
              <AppText
                variant="strong"
                color={isSelected ? 'accentText' : 'text'}
                style={styles.text}
              >
                {label}
              </AppText>
              <AppText variant="caption" color="textMuted" style={styles.text}>
                {description}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    ...surfaces.control,
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  selectedOption: surfaces.selectedControl,
  picture: { height: 34 },
  text: { textAlign: 'center' },
}));
