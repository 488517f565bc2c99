import { createIosNetworkMonitor } from './iosNetworkMonitor';

let emitNetworkChange;
let monitor;

beforeEach(() => {
  monitor = createIosNetworkMonitor({
    onNetworkChange(listener) {
      emitNetworkChange = listener;
    },
  });
});

test('is online before the first native event', () => {
  expect(monitor.isOnline()).toBe(true);
});

test('reports only changes of state', () => {
  const listener = jest.fn();
  monitor.subscribe(listener);

  for (const isOnline of [true, false, false, true]) {
    emitNetworkChange(isOnline);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('updates isOnline before it calls a listener', () => {
  const listener = jest.fn(() => monitor.isOnline());
  monitor.subscribe(listener);

  emitNetworkChange(false);

  expect(listener).toHaveReturnedWith(false);
});
