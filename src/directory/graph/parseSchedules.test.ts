import { parseActiveRole, parseEligibleRole, parseScheduleRequest } from './parseSchedules';

const ROLE_FIELDS = { roleDefinitionId: '0a1b2c3d-role', directoryScopeId: '/', appScopeId: null };

function parseInstance(fields) {
  return parseActiveRole('directoryRole', { ...ROLE_FIELDS, ...fields });
}

function parseRequest(fields) {
  const defaults = { ...ROLE_FIELDS, id: 'r1', action: 'selfActivate', status: 'Provisioned' };
  return parseScheduleRequest('directoryRole', { ...defaults, ...fields });
}

describe('instances', () => {
  test.each([
    ['2027-01-11T09:41:00Z', '2027-01-11T09:41:00.000Z'],
    ['2027-01-11T09:41:00.5Z', '2027-01-11T09:41:00.500Z'],
    ['2027-01-11T09:41:00.1239999Z', '2027-01-11T09:41:00.123Z'],
    ['2027-01-11T10:41:00+01:00', '2027-01-11T09:41:00.000Z'],
    ['2027-01-11T09:41:00', '2027-01-11T09:41:00.000Z'],
  ])('reads the timestamp %s', (endDateTime, expectedTime) => {
    expect(parseInstance({ endDateTime }).endTimeMs).toBe(Date.parse(expectedTime));
  });

  test('a null end means no end', () => {
    expect(parseInstance({ endDateTime: null }).endTimeMs).toBeUndefined();
  });

  test.each([{ endDateTime: 'tomorrow' }, { roleDefinitionId: null }])('refuses %j', (fields) => {
    expect(() => parseInstance(fields)).toThrow('code=malformedResponse');
  });

  test.each([
    ['Activated', 'activated'],
    ['activated', 'activated'],
    ['Assigned', 'assigned'],
  ])('assignmentType %s is %s', (assignmentType, expectedType) => {
    expect(parseInstance({ assignmentType }).assignmentType).toBe(expectedType);
  });

  test.each([
    ['Direct', false],
    ['Group', true],
    ['Inherited', true],
  ])('memberType %s gives isInherited=%s', (memberType, isInherited) => {
    expect(parseInstance({ memberType }).isInherited).toBe(isInherited);
  });

  test('a role without a definition is named by its short ID', () => {
    expect(parseInstance({ roleDefinition: null }).role.displayName).toBe('Role 0a1b2c3d');
  });

  test('the letter case of an ID does not change the role key', () => {
    const upperCaseInstance = parseInstance({ roleDefinitionId: '0A1B2C3D-ROLE' });

    expect(upperCaseInstance.role.key).toBe(parseInstance({}).role.key);
  });

  test('a capitalized accessId becomes the value that requests need', () => {
    const { role } = parseEligibleRole('group', { groupId: 'g1', accessId: 'Owner' });

    expect(role.target).toEqual({ kind: 'group', groupId: 'g1', accessId: 'owner' });
  });
});

describe('requests', () => {
  test.each([
    ['Provisioned', 'provisioned'],
    ['PendingApproval', 'pendingApproval'],
    ['PendingAdminDecision', 'pendingApproval'],
    ['PendingApprovalProvisioning', 'pendingApproval'],
    ['Granted', 'granted'],
    ['ScheduleCreated', 'granted'],
    ['PendingProvisioning', 'provisioning'],
    ['PendingScheduleCreation', 'provisioning'],
    ['PendingEvaluation', 'provisioning'],
    ['Revoked', 'revoked'],
    ['Canceled', 'cancelled'],
    ['Denied', 'denied'],
    ['Failed', 'failed'],
  ])('status %s is %s', (status, expectedStatus) => {
    expect(parseRequest({ status }).status).toBe(expectedStatus);
  });

  test.each([
    ['SelfActivate', 'activate'],
    ['selfDeactivate', 'deactivate'],
    ['adminAssign', 'other'],
  ])('action %s is %s', (action, expectedAction) => {
    expect(parseRequest({ action }).action).toBe(expectedAction);
  });

  test('a null end is the start plus the duration', () => {
    const expiration = { endDateTime: null, duration: 'PT1H45M' };

    const request = parseRequest({
      scheduleInfo: { startDateTime: '2027-01-11T09:00:00Z', expiration },
    });

    expect(request.endTimeMs).toBe(Date.parse('2027-01-11T10:45:00Z'));
  });

  test('a request without a start has no end', () => {
    const scheduleInfo = { startDateTime: null, expiration: { duration: 'PT1H' } };

    expect(parseRequest({ scheduleInfo }).endTimeMs).toBeUndefined();
  });
});
