/** Generates what the user, the network, the tenant and iOS can do. runStep carries it out. */
import fc from 'fast-check';
import { TENANTS } from './simulation';

const THROTTLED = { status: 429, headers: { 'Retry-After': '40' } };

/** `isProcessed` means that the tenant carries out the request before the fault. */
export const NETWORK_FAULTS = {
  lostRequest: { response: 'disconnect' },
  lostResponse: { response: 'disconnect', isProcessed: true },
  timeout: { response: 'stall' },
  processedTimeout: { response: 'stall', isProcessed: true },
  serverError: { response: { status: 500 } },
  processedServerError: { response: { status: 500 }, isProcessed: true },
  unauthorized: {
    response: { status: 401, body: { error: { code: 'InvalidAuthenticationToken' } } },
  },
  shortThrottle: { response: { ...THROTTLED, headers: { 'Retry-After': '2' } } },
  longThrottle: { response: THROTTLED },
};

const networkFault = fc.constantFrom(...Object.keys(NETWORK_FAULTS));

function weightValues(weightsByValue) {
  return fc.oneof(
    ...Object.entries(weightsByValue).map(([value, weight]) => ({
      weight,
      arbitrary: fc.constant(value),
    })),
  );
}

const WRITE_FIELDS = {
  // Taken modulo the card count. Index 0 is the sequence's preferred role, where possible.
  cardIndex: fc.constantFrom(0, 0, 0, 0, 0, 0, 1, 2, 3),
  promptResult: weightValues({ pass: 10, cancel: 1, fail: 1 }),
  fault: fc.oneof(
    weightValues({ none: 6, killBeforeDelivery: 1, killAfterDelivery: 1 }),
    networkFault,
  ),
  // Above 0, the app leaves the foreground as soon as the prompt has passed.
  backgroundSeconds: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 0, 3, 130),
};

function defineStep(type, weight, fields = {}) {
  const model = { type: fc.constant(type), ...fields };
  return { weight, arbitrary: fc.record(model, { noNullPrototype: true }) };
}

const settings = fc.record(
  {
    replicationLagMs: fc.constantFrom(0, 20_000, 60_000, 119_000),
    // 150 s outlasts the retries of a renewal.
    reactivationDelayMs: fc.constantFrom(0, 0, 5000, 100_000, 150_000),
  },
  { noNullPrototype: true },
);

const step = fc.oneof(
  defineStep('activate', 8, WRITE_FIELDS),
  defineStep('deactivate', 5, WRITE_FIELDS),
  defineStep('cancelRequest', 3, WRITE_FIELDS),
  defineStep('renew', 4, {
    ...WRITE_FIELDS,
    failedAction: fc.constantFrom('selfDeactivate', 'selfActivate'),
  }),
  defineStep('refresh', 2),
  defineStep('advanceClock', 4, { seconds: fc.constantFrom(1, 4, 21, 60, 130) }),
  defineStep('suspendApp', 2, { seconds: fc.constantFrom(1, 10, 25) }),
  // 301 passes the five-minute rule. 1790 and 1800 reach the end of an activation.
  defineStep('suspendApp', 3, { seconds: fc.constantFrom(110, 301, 301, 1790, 1800) }),
  defineStep('decideRequests', 3, { decision: fc.constantFrom('approve', 'approve', 'deny') }),
  defineStep('updateTenantSettings', 1, { settings }),
  defineStep('setLatency', 1, { latencyMs: fc.constantFrom(0, 800, 3000) }),
  defineStep('failNextRead', 2, { fault: networkFault }),
  defineStep('setDeviceClock', 1, { skewMinutes: fc.constantFrom(0, -180, -3, 3, 180) }),
  defineStep('relaunch', 2, { isReadLost: fc.boolean() }),
  defineStep('signOut', 2, { seconds: fc.constantFrom(0, 1, 25, 130) }),
  defineStep('switchOrganisation', 1),
);

/** Most faults need several requests for one role, so each sequence concentrates on one. */
const preferredRoleName = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...TENANTS[0].roles.map(({ name }) => name)) },
  // The role that needs approval has the most states.
  { weight: 1, arbitrary: fc.constant('Global Administrator') },
);

export const sequenceArbitrary = fc.record(
  { settings, preferredRoleName, steps: fc.array(step, { maxLength: 20, size: 'max' }) },
  { noNullPrototype: true },
);
