import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import type { FrameTimer } from '../render/paintLiveFrame';
import type { FrameRequest } from '../render/types';
import type { Position, Rect } from '../utils/geometry';

export interface LinearGradientProps {
  /** At least two. */
  colors: string[];
  /** Fractions of the view's size. */
  start: Position;
  end: Position;
  style?: StyleProp<ViewStyle>;
}

export interface ViewFrame {
  /** The view adds the colour space of its display. */
  request: Omit<FrameRequest, 'colorSpace'> & { region: Rect };
  /** Where the region appears inside the view, in points. */
  destination: Rect;
}

export interface FrameViewProps {
  /** The view paints once for each new value, with no React render. */
  frame: DerivedValue<ViewFrame | null>;
  timer: FrameTimer;
  cornerRadius: number;
}

export interface PlatformViews {
  LinearGradient: ComponentType<LinearGradientProps>;
  /** Fills its parent. */
  FrameView: ComponentType<FrameViewProps>;
}
