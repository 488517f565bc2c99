import { runInBatches } from './runInBatches';

test('ends a batch when its time is used up', async () => {
  let timeMs = 0;
  const batches = [[]];
  const clock = {
    getMonotonicTimeMs: () => timeMs,
    startTimer(_delayMs, onElapsed) {
      batches.push([]);
      onElapsed();
    },
  };

  await runInBatches({
    clock,
    firstSeq: 1,
    lastSeq: 5,
    visitSeq(seq) {
      timeMs += 3;
      batches.at(-1).push(seq);
    },
  });

  expect(batches).toEqual([[1, 2], [3, 4], [5]]);
});
