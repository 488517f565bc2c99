/** Values for the unit tests of src/roleRequests. Unless overridden, all are about ROLE. */
import { getRoleKey } from '../../src/directory/roles';
import { CLOCK_TOLERANCE_MS } from '../../src/directory/serverClock';

export const SENT_TIME_MS = Date.UTC(2027, 0, 11, 9, 0);
export const END_TIME_MS = SENT_TIME_MS + 3_600_000;

const TARGET = { kind: 'directoryRole', roleDefinitionId: 'reader', directoryScopeId: '/' };
export const ROLE = { key: getRoleKey(TARGET), target: TARGET, displayName: 'Global Reader' };

export const UNCONFIRMED = { state: 'unconfirmed', failure: { code: 'timeout' } };
export const AWAITING_APPROVAL = { state: 'open', status: 'awaitingApproval' };
export const SUCCEEDED = { state: 'succeeded', effectiveTimeMs: SENT_TIME_MS };
export const ACTIVATED = { ...SUCCEEDED, startTimeMs: SENT_TIME_MS, endTimeMs: END_TIME_MS };

export function buildFailedProgress(code) {
  return { state: 'failed', effectiveTimeMs: SENT_TIME_MS, failure: { code } };
}

export function buildRequest(overrides) {
  return {
    localId: 'local-1',
    action: 'activate',
    role: ROLE,
    origin: 'app',
    createdTimeMs: SENT_TIME_MS,
    notBeforeMs: SENT_TIME_MS - CLOCK_TOLERANCE_MS,
    auditSeq: 0,
    progress: UNCONFIRMED,
    ...overrides,
  };
}

export function buildScheduleRequest(overrides) {
  return {
    id: 'request-1',
    role: ROLE,
    action: 'activate',
    status: 'provisioned',
    hasApprovalStage: false,
    createdTimeMs: SENT_TIME_MS,
    startTimeMs: SENT_TIME_MS,
    endTimeMs: END_TIME_MS,
    ...overrides,
  };
}

export function buildInstance(overrides) {
  return {
    role: ROLE,
    assignmentType: 'activated',
    startTimeMs: SENT_TIME_MS,
    endTimeMs: END_TIME_MS,
    isInherited: false,
    ...overrides,
  };
}

export const EARLIER_INSTANCE = buildInstance({ startTimeMs: SENT_TIME_MS - 600_000 });

export function buildCardSources({
  activeRoles = [],
  readStartTimeMs = SENT_TIME_MS,
  ...overrides
}) {
  const eligibleRoles = [{ role: ROLE, isInherited: false }];
  return {
    listsByKind: { directoryRole: { eligibleRoles, activeRoles, readStartTimeMs } },
    requests: [],
    policies: {},
    scopeNames: {},
    minActiveDurationMs: 300_000,
    nowMs: readStartTimeMs,
    ...overrides,
  };
}
