import { EventEmitter } from 'node:events';
import { createIosLifecycle } from './iosLifecycle';

const clock = {
  startTimer(delayMs, onElapsed) {
    const timerId = setTimeout(onElapsed, delayMs);
    return () => clearTimeout(timerId);
  },
};

function createLifecycle(currentState = 'active') {
  const emitter = new EventEmitter();
  const appState = {
    currentState,
    addEventListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
  const releasePrivacyCover = jest.fn();

  return {
    releasePrivacyCover,
    lifecycle: createIosLifecycle(appState, { releasePrivacyCover }, clock),
    emitStates: (...states) => states.forEach((state) => emitter.emit('change', state)),
  };
}

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
  [null, 'inactive'],
])('reads the native state %s as %s', (nativeState, expectedState) => {
  expect(createLifecycle(nativeState).lifecycle.getState()).toBe(expectedState);
});

test('calls a listener until it unsubscribes', () => {
  const { lifecycle, emitStates } = createLifecycle();
  const listener = jest.fn();
  const unsubscribe = lifecycle.subscribe(listener);

  emitStates('background');
  unsubscribe();
  emitStates('active');

  expect(listener.mock.calls).toEqual([['background']]);
});

test('releases a privacy cover that appeared while the bundle was loading', () => {
  const { releasePrivacyCover } = createLifecycle();

  jest.runAllTimers();

  expect(releasePrivacyCover).toHaveBeenCalledTimes(1);
});

test('releases the privacy cover after listeners have handled the return', () => {
  const { lifecycle, emitStates, releasePrivacyCover } = createLifecycle();
  const events = [];
  lifecycle.subscribe((state) => events.push(state));
  releasePrivacyCover.mockImplementation(() => events.push('release'));

  emitStates('background', 'active');
  jest.runAllTimers();

  expect(events).toEqual(['background', 'active', 'release']);
});

test('releases the privacy cover without a listener, as after the services failed to start', () => {
  const { emitStates, releasePrivacyCover } = createLifecycle();

  emitStates('background', 'active');
  jest.runAllTimers();

  expect(releasePrivacyCover).toHaveBeenCalledTimes(1);
});

test('keeps the privacy cover when the app leaves again before the release', () => {
  const { emitStates, releasePrivacyCover } = createLifecycle();

  emitStates('background', 'active', 'background');
  jest.runAllTimers();

  expect(releasePrivacyCover).not.toHaveBeenCalled();
});
