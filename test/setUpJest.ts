// The fake device and the fake tenant both follow Jest's clock. Microtasks stay real, because
// Node's Request and Response depend on them.
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 11, 9, 41),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
});
