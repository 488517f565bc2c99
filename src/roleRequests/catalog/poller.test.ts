import { createFakePlatform } from '../../../dev/platform/createFakePlatform';
import { createFakeDevice } from '../../../dev/platform/fakeDevice';
import { createPoller } from './poller';

function startPoller(options) {
  const { clock } = createFakePlatform(createFakeDevice(jest.fn()));
  const pollTimesMs = [];
  const poller = createPoller({
    clock,
    shouldPoll: () => true,
    getMinDelayMs: () => 0,
    poll: async () => pollTimesMs.push(clock.getMonotonicTimeMs()),
    ...options,
  });
  poller.updateSchedule();
  return { poller, pollTimesMs };
}

test('doubles the delay from 3 s up to 30 s', async () => {
  const { pollTimesMs } = startPoller();

  await jest.advanceTimersByTimeAsync(105_000);

  expect(pollTimesMs).toEqual([3000, 9000, 21_000, 45_000, 75_000, 105_000]);
});

test('waits for at least the minimum delay', async () => {
  const { pollTimesMs } = startPoller({ getMinDelayMs: () => 90_000 });

  await jest.advanceTimersByTimeAsync(100_000);

  expect(pollTimesMs).toEqual([90_000]);
});

test('stops when shouldPoll returns false', async () => {
  const { pollTimesMs } = startPoller({ shouldPoll: jest.fn().mockReturnValueOnce(true) });

  await jest.advanceTimersByTimeAsync(100_000);

  expect(pollTimesMs).toEqual([3000]);
});

test('resetBackoff restores the shortest delay', async () => {
  const { poller, pollTimesMs } = startPoller();
  await jest.advanceTimersByTimeAsync(50_000);

  poller.resetBackoff();
  await jest.advanceTimersByTimeAsync(3000);

  expect(pollTimesMs.at(-1)).toBe(53_000);
});
