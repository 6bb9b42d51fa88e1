import { createTimeEstimator } from '../../src/export/timeEstimator';
import { setAppState } from './support';

jest.useFakeTimers();

test('the time left follows the measured rate', () => {
  const estimator = createTimeEstimator();
  expect(estimator.estimateRemainingSec(0)).toBeNull();
  jest.advanceTimersByTime(2000);
  expect(estimator.estimateRemainingSec(0.25)).toBeCloseTo(6);
});

test('time in the background does not count', () => {
  const estimator = createTimeEstimator();
  estimator.estimateRemainingSec(0);
  setAppState('background');
  jest.advanceTimersByTime(600_000);
  setAppState('active');
  estimator.estimateRemainingSec(0.25);
  jest.advanceTimersByTime(2000);
  expect(estimator.estimateRemainingSec(0.5)).toBeCloseTo(4);
});
