import { StyleSheet } from 'react-native';
import { createHueColor } from '../../../../color/hsv';
import type { Color } from '../../../../color/types';
import { formatViewColor } from '../../../../color/viewColor';
import { Checkerboard } from '../../../../components/Checkerboard';
import { useServices } from '../../../../providers/servicesContext';

const HUE_STOPS = [0, 60, 120, 180, 240, 300, 360].map(hue =>
  createHueColor(hue, 'srgb'),
);

function ColorRamp({ colors }: { colors: Color[] }) {
  const { LinearGradient } = useServices().views;
  return (
    <LinearGradient
      colors={colors.map(formatViewColor)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function HueTrack() {
  return <ColorRamp colors={HUE_STOPS} />;
}

export function OpacityTrack({ color }: { color: Color }) {
  return (
    <>
      <Checkerboard />
      <ColorRamp colors={[0, 1].map(a => ({ ...color, a }))} />
    </>
  );
}
