import fc from 'fast-check';
import {
  expectAuditLogToMatchTenants,
  expectCardsToMatchTenants,
  expectOneFinalEntryEach,
  listCardViolations,
} from './invariants';
import { monitorWrites } from './monitorWrites';
import { listCurrentStates, REQUIRED_STATES } from './reachedStates';
import { runStep, settleSimulation } from './runStep';
import { createBaseline, startSimulation, stopApp } from './simulation';
import { sequenceArbitrary } from './steps';

const DEFAULT_RUN_COUNT = 60;
const DEFAULT_SEED = 1;
const RUN_COUNT = Number(process.env.SEQUENCE_RUN_COUNT ?? DEFAULT_RUN_COUNT);
const SEED = Number(process.env.SEQUENCE_SEED ?? DEFAULT_SEED);
/** Includes the time to shrink a counterexample. */
const TIMEOUT_MS = 300_000 + RUN_COUNT * 1000;

async function checkSequence(baseline, sequence, reachedStates) {
  function inspectCards(simulation) {
    simulation.violations.push(...listCardViolations(simulation));
    listCurrentStates(simulation).forEach((state) => reachedStates.add(state));
  }

  const simulation = await startSimulation(baseline, sequence, inspectCards);
  try {
    const sentLocalIds = monitorWrites(simulation);
    for (const step of sequence.steps) {
      await runStep(simulation, step);
      inspectCards(simulation);
    }
    await settleSimulation(simulation);

    expect(simulation.violations).toEqual([]);
    expectCardsToMatchTenants(simulation);
    expectOneFinalEntryEach(simulation, sentLocalIds);
    expectAuditLogToMatchTenants(simulation);
  } finally {
    stopApp(simulation);
  }
}

test(
  'the app stays right about privilege through any sequence of actions and faults',
  async () => {
    const baseline = await createBaseline();
    const reachedStates = new Set();

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, (sequence) =>
        checkSequence(baseline, sequence, reachedStates),
      ),
      // The default bias favours very short sequences in the first runs.
      { numRuns: RUN_COUNT, seed: SEED, unbiased: true, includeErrorInReport: true },
    );

    // A short run with another seed can miss a rare state by chance.
    if (SEED === DEFAULT_SEED && RUN_COUNT >= DEFAULT_RUN_COUNT) {
      expect(REQUIRED_STATES.filter((state) => !reachedStates.has(state))).toEqual([]);
    }
  },
  TIMEOUT_MS,
);
