import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { SPACING } from '../../theme/tokens';
import {
  getControlGridLayout,
  type ControlGridLayout,
  type ControlGridLimits,
} from './controlGridLayout';
import { useEditorLayout } from './editorLayout';
import { usePanelShape } from './usePanelShape';

const ControlGridContext = createContext<ControlGridLayout | null>(null);

interface GridCell extends Pick<ControlGridLayout, 'columnCount' | 'isDense'> {
  style?: ViewStyle;
}

/** A control fills its row in a tall inspector, and outside a `ControlGrid`. */
export function useGridCell(): GridCell {
  const layout = useContext(ControlGridContext);
  // A slider has a blank margin inside its touch target.
  return layout
    ? {
        ...layout,
        style: { width: layout.cellWidth, marginBottom: -SPACING.xs },
      }
    : { columnCount: 1, isDense: false };
}

interface ControlGridProps extends ControlGridLimits {
  children: ReactNode;
}

/** Puts controls in equal columns across a panel, or in one column in a tall inspector. */
export function ControlGrid({ children, ...limits }: ControlGridProps) {
  const { isTall } = usePanelShape();
  const width = useEditorLayout().panelWidth - 2 * SPACING.md;
  const fontScale = useFontScale();
  const layout = isTall ? null : getControlGridLayout(width, fontScale, limits);
  return (
    <ControlGridContext value={layout}>
      <View
        style={
          layout
            ? [styles.grid, { columnGap: layout.columnGap }]
            : styles.column
        }
      >
        {children}
      </View>
    </ControlGridContext>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { gap: SPACING.xs },
});
