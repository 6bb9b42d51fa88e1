/* eslint-disable react-hooks/exhaustive-deps -- A worklet's dependencies are its captured values. */
import { useEffect, useMemo, useState } from 'react';
import { Easing, Image, View } from 'react-native';
import { shareByReference } from './isolatedRuntime';
import {
  createSharedValue,
  frameCallbacks,
  startMapper,
  uiRuntime,
} from './uiThread';

function useSharedValue(initialValue) {
  return useState(() => createSharedValue(initialValue))[0];
}

function useDerivedValue(updater) {
  const [output] = useState(() => createSharedValue(updater()));
  useEffect(
    () =>
      startMapper(
        () => output.uiView.set(uiRuntime.runWorklet(updater)),
        updater.__closure,
      ),
    updater.__closure ?? [],
  );
  return output;
}

function useAnimatedStyle(updater) {
  return useDerivedValue(updater).get();
}

function useAnimatedReaction(prepare, react) {
  const previous = useSharedValue(null);
  const runReaction = () => {
    'worklet';
    const current = prepare();
    react(current, previous.get());
    previous.set(current);
  };
  useEffect(
    () =>
      startMapper(() => uiRuntime.runWorklet(runReaction), prepare.__closure),
    [...(prepare.__closure ?? []), ...(react.__closure ?? [])],
  );
}

function useFrameCallback(worklet, isInitiallyActive = true) {
  const [isActive, setActive] = useState(isInitiallyActive);
  useEffect(() => {
    const callback = frameInfo =>
      isActive && uiRuntime.runWorklet(worklet, frameInfo);
    frameCallbacks.add(callback);
    return () => void frameCallbacks.delete(callback);
  }, [worklet, isActive]);
  return useMemo(() => ({ setActive }), []);
}

/** Stands in for `react-native-reanimated`, with every hook's worklet on the isolated UI runtime. */
export const reanimatedMock = {
  __esModule: true,
  default: { Image, View, createAnimatedComponent: component => component },
  // Reanimated's easing functions are worklet versions of React Native's.
  Easing: shareByReference(Easing),
  useAnimatedProps: useAnimatedStyle,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  useReducedMotion: () => false,
  withTiming: shareByReference(targetValue => targetValue),
};
