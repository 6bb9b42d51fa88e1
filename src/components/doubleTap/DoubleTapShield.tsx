import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import type { Position } from '../../utils/geometry';
import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from './doubleTapLimits';
import { usePressStore } from './pressStore';

function ShieldView({ center }: { center: Position }) {
  // Android's gesture handler hit-tests through a transparent view that has no gesture.
  const gesture = useTapGesture({});

  // The interval starts at the commit, so a slow render cannot use it up.
  useEffect(() => {
    const timer = setTimeout(
      () => usePressStore.setState({ shieldPosition: null }),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [center]);

  return (
    <View style={[styles.bounds, { left: center.x, top: center.y }]}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          testID="double-tap-shield"
          style={styles.target}
        />
      </GestureDetector>
    </View>
  );
}

/**
 * Mounted once, above every screen and overlay. After a press it covers that spot
 * with an invisible view, which receives the second tap of a double tap in place
 * of any button, gesture or text field that has appeared there.
 */
export function DoubleTapShield() {
  const center = usePressStore(state => state.shieldPosition);
  return center && <ShieldView center={center} />;
}

const styles = StyleSheet.create({
  bounds: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_RADIUS,
    height: 2 * DOUBLE_TAP_RADIUS,
    margin: -DOUBLE_TAP_RADIUS,
  },
  target: { flex: 1 },
});
