import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SPACING } from '../../theme/tokens';
import { usePanelShape } from './usePanelShape';

export type Action = Omit<ComponentProps<typeof Button>, 'style'>;

interface ActionRowProps {
  /** Three or four. */
  actions: Action[];
  /** False for labels that fill the row of a regular panel. */
  hasIcons?: boolean;
}

/** Buttons that share a row. They drop their icons in a narrow panel, and then wrap in pairs. */
export function ActionRow({ actions, hasIcons = true }: ActionRowProps) {
  const { isNarrow } = usePanelShape();
  const pairs = [actions.slice(0, -2), actions.slice(-2)];
  return (
    <View style={styles.row}>
      {pairs.map((pair, pairIndex) => (
        <View key={pairIndex} style={[styles.pair, { flexGrow: pair.length }]}>
          {pair.map((action, index) => (
            <Button
              key={index}
              {...action}
              icon={hasIcons && !isNarrow ? action.icon : undefined}
              style={styles.button}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pair: { flexDirection: 'row', gap: 6 },
  button: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
