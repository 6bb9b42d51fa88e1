/** @jest-environment node */
import { createIsolatedRuntime } from '../support/isolatedRuntime';

const { runWorklet } = createIsolatedRuntime();

test('a worklet can call a captured worklet and read a captured value', () => {
  const factors = [3];
  const multiply = value => {
    'worklet';
    return value * factors[0];
  };
  const worklet = value => {
    'worklet';
    return multiply(value);
  };
  expect(runWorklet(worklet, 2)).toBe(6);
});

test('calling a non-worklet throws', () => {
  const getCount = () => 1;
  const worklet = () => {
    'worklet';
    return getCount();
  };
  expect(() => runWorklet(worklet)).toThrow('non-worklet function getCount');
});

test('changing a captured object throws', () => {
  const cache = { hitCount: 0 };
  const worklet = () => {
    'worklet';
    cache.hitCount += 1;
  };
  expect(() => runWorklet(worklet)).toThrow('read only');
});

test('capturing a class instance throws', () => {
  const controller = new AbortController();
  const worklet = () => {
    'worklet';
    return controller.signal;
  };
  expect(() => runWorklet(worklet)).toThrow('Cannot copy');
});

test("the JS thread's globals are absent", () => {
  const worklet = () => {
    'worklet';
    return typeof globalThis.process;
  };
  expect(runWorklet(worklet)).toBe('undefined');
});

test('a built-in that Hermes lacks is absent', () => {
  const worklet = () => {
    'worklet';
    return [2, 1].toSorted();
  };
  expect(() => runWorklet(worklet)).toThrow('toSorted is not a function');
});

test("closures share a loop's variable, as on Hermes", () => {
  const worklet = () => {
    'worklet';
    const getters = [];
    for (const value of [1, 2]) {
      getters.push(() => value);
    }
    return getters.map(getValue => getValue());
  };
  expect(runWorklet(worklet)).toEqual([2, 2]);
});
