import { useState } from 'react';
import { Icon } from '../../components/Icon';
import type { AspectRatio } from '../../document/aspectRatio';
import { ORIGINAL_SHAPE, SHAPES, ShapeSheet } from './ShapeSheet';
import { ViewButton } from './ViewButton';

interface ShapeControlProps {
  aspectRatio: AspectRatio | null;
  hasLabel: boolean;
  onChange: (aspectRatio: AspectRatio | null) => void;
}

export function ShapeControl({
  aspectRatio,
  hasLabel,
  onChange,
}: ShapeControlProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, icon } =
    SHAPES.find(shape => shape.aspectRatio === aspectRatio) ?? ORIGINAL_SHAPE;
  const isActive = aspectRatio !== null;

  return (
    <>
      <ViewButton
        label={isActive ? label : 'Shape'}
        hasLabel={hasLabel}
        accessibilityLabel={`Shape, ${label}`}
        picture={
          <Icon
            name={icon}
            size={18}
            color={isActive ? 'accentText' : 'text'}
          />
        }
        isActive={isActive}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ShapeSheet
          value={aspectRatio}
          onSelect={selectedRatio => {
            setIsSheetOpen(false);
            onChange(selectedRatio);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
