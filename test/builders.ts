import type { RoleSeed } from '../dev/fakeTenant/tenantSeed';

/** By default the role is past its first five minutes and has an hour left. */
export function buildActivatedSeed(
  name,
  { elapsedSeconds = 600, remainingSeconds = 3600, ...overrides } = {},
): RoleSeed {
  return { name, activation: { elapsedSeconds, remainingSeconds }, ...overrides };
}
