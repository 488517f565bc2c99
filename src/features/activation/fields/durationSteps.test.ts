import { listDurationShortcuts, listDurationSteps } from './durationSteps';

test.each([
  [120, [30, 60, 90, 120]],
  [105, [30, 60, 90, 105]],
  [30, [30]],
  [15, [15]],
])('the steps up to %i minutes are %j', (maxDurationMinutes, expectedSteps) => {
  expect(listDurationSteps(maxDurationMinutes)).toEqual(expectedSteps);
});

test.each([
  [480, [30, 60, 120, 240, 480]],
  [120, [30, 60, 120]],
  [105, [30, 60, 105]],
])('the shortcuts up to %i minutes are %j', (maxDurationMinutes, expectedShortcuts) => {
  expect(listDurationShortcuts(maxDurationMinutes)).toEqual(expectedShortcuts);
});
