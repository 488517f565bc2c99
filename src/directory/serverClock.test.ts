import { MS_PER_HOUR } from '../lib/time';
import { createJsonStorage } from '../storage/jsonStorage';
import { createMemoryKeyValueStore } from '../storage/memoryKeyValueStore';
import { createServerClock } from './serverClock';

const DATE_HEADER = 'Mon, 11 Jan 2027 09:41:00 GMT';
const SERVER_TIME_MS = Date.parse(DATE_HEADER);

let wallTimeMs;
let monotonicTimeMs;
let storage;
const clock = { getWallTimeMs: () => wallTimeMs, getMonotonicTimeMs: () => monotonicTimeMs };

function createSynchronizedClock() {
  const serverClock = createServerClock(clock, storage);
  serverClock.observeDateHeader(DATE_HEADER, monotonicTimeMs);
  return serverClock;
}

beforeEach(() => {
  wallTimeMs = SERVER_TIME_MS + 3 * MS_PER_HOUR;
  monotonicTimeMs = 5000;
  storage = createJsonStorage(createMemoryKeyValueStore(), jest.fn());
});

test('the Date header corrects a wrong device clock', () => {
  expect(createSynchronizedClock().getTimeMs()).toBe(SERVER_TIME_MS);
});

test('follows the monotonic clock when the device date changes', () => {
  const serverClock = createSynchronizedClock();

  wallTimeMs -= 9 * MS_PER_HOUR;
  monotonicTimeMs += 2000;

  expect(serverClock.getTimeMs()).toBe(SERVER_TIME_MS + 2000);
});

test('a header that is truncated to the second does not move the time back', () => {
  const serverClock = createSynchronizedClock();
  monotonicTimeMs += 700;

  serverClock.observeDateHeader(DATE_HEADER, monotonicTimeMs);

  expect(serverClock.getTimeMs()).toBe(SERVER_TIME_MS + 700);
});

test('the next launch starts from the stored skew', () => {
  createSynchronizedClock();

  expect(createServerClock(clock, storage).getTimeMs()).toBe(SERVER_TIME_MS);
});

test.each([undefined, 'soon'])('the header %s does not synchronize the clock', (dateHeader) => {
  const serverClock = createServerClock(clock, storage);

  serverClock.observeDateHeader(dateHeader, monotonicTimeMs);

  expect(serverClock.isSynchronized()).toBe(false);
});
