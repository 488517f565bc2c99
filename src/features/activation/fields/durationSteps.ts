import range from 'lodash/range';
import { DURATION_STEP_MINUTES } from '../../../roleRequests/writing/activationRules';

const COMMON_DURATIONS_MINUTES = [30, 60, 120, 240];

/** Half-hour steps, ending with the exact maximum. */
export function listDurationSteps(maxDurationMinutes: number): number[] {
  return [
    ...range(DURATION_STEP_MINUTES, maxDurationMinutes, DURATION_STEP_MINUTES),
    maxDurationMinutes,
  ];
}

export function listDurationShortcuts(maxDurationMinutes: number): number[] {
  return [
    ...COMMON_DURATIONS_MINUTES.filter((minutes) => minutes < maxDurationMinutes),
    maxDurationMinutes,
  ];
}
