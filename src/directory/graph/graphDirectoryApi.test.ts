import { createGraphDirectoryApi } from './graphDirectoryApi';

const SERVER_TIME_MS = Date.parse('2027-01-11T09:41:00Z');
const ROLE_TARGET = { kind: 'directoryRole', roleDefinitionId: 'role1', directoryScopeId: '/' };
const DETAILS = { durationMinutes: 120, justification: 'Patch rollout' };

/** Returns the path and the JSON body that callApi posts. */
async function capturePost(callApi, { isSynchronized = true } = {}) {
  const postResource = jest.fn(async (_, body) => ({ ...body, id: 'r1', status: 'Provisioned' }));
  const serverClock = { getTimeMs: () => SERVER_TIME_MS, isSynchronized: () => isSynchronized };
  await callApi(createGraphDirectoryApi({ postResource }, serverClock, 'user1'));
  const [path, body] = postResource.mock.calls[0];
  return { path, body: JSON.parse(JSON.stringify(body)) };
}

test('a directory role activation has the documented body', async () => {
  const ticketInfo = { ticketNumber: 'CHG1042', ticketSystem: 'ServiceDesk' };

  const post = await capturePost((api) =>
    api.activateRole(ROLE_TARGET, { ...DETAILS, ...ticketInfo }),
  );

  expect(post).toEqual({
    path: '/roleManagement/directory/roleAssignmentScheduleRequests',
    body: {
      action: 'selfActivate',
      principalId: 'user1',
      roleDefinitionId: 'role1',
      directoryScopeId: '/',
      justification: 'Patch rollout',
      scheduleInfo: {
        startDateTime: '2027-01-11T09:40:55.000Z',
        expiration: { type: 'afterDuration', duration: 'PT2H' },
      },
      ticketInfo,
    },
  });
});

test('a group activation names the group and the access instead of a role and a scope', async () => {
  const target = { kind: 'group', groupId: 'group1', accessId: 'owner' };

  const post = await capturePost((api) => api.activateRole(target, DETAILS));

  expect(post).toEqual({
    path: '/identityGovernance/privilegedAccess/group/assignmentScheduleRequests',
    body: {
      action: 'selfActivate',
      principalId: 'user1',
      groupId: 'group1',
      accessId: 'owner',
      justification: 'Patch rollout',
      scheduleInfo: expect.any(Object),
    },
  });
});

test.each([{ directoryScopeId: '/administrativeUnits/AbC' }, { appScopeId: '/Catalog/AbC' }])(
  'a deactivation sends %j unchanged, and no schedule',
  async (scopeFields) => {
    const roleFields = { roleDefinitionId: 'role1', ...scopeFields };

    const { body } = await capturePost((api) =>
      api.deactivateRole({ kind: 'directoryRole', ...roleFields }),
    );

    expect(body).toEqual({ action: 'selfDeactivate', principalId: 'user1', ...roleFields });
  },
);

test.each([
  [30, 'PT30M'],
  [105, 'PT1H45M'],
  [1440, 'PT24H'],
])('%i minutes are sent as %s', async (durationMinutes, expectedDuration) => {
  const { body } = await capturePost((api) =>
    api.activateRole(ROLE_TARGET, { ...DETAILS, durationMinutes }),
  );

  expect(body.scheduleInfo.expiration.duration).toBe(expectedDuration);
});

test('the start is omitted until the server time is known', async () => {
  const { body } = await capturePost((api) => api.activateRole(ROLE_TARGET, DETAILS), {
    isSynchronized: false,
  });

  expect(body.scheduleInfo).not.toHaveProperty('startDateTime');
});

describe('a malformed row', () => {
  const ROW = { roleDefinitionId: 'role1', id: 'r1', action: 'selfActivate', status: 'Granted' };
  const MALFORMED_ROW = { ...ROW, roleDefinitionId: null };

  const createApi = (...rows) => createGraphDirectoryApi({ listRows: async () => rows });

  test('is omitted from the eligible roles', async () => {
    expect(await createApi(MALFORMED_ROW, ROW).listEligibleRoles('directoryRole')).toHaveLength(1);
  });

  test('fails the eligible roles when no other row is valid', async () => {
    const read = createApi(MALFORMED_ROW).listEligibleRoles('directoryRole');

    await expect(read).rejects.toThrow('code=malformedResponse');
  });

  test('is omitted from the request history', async () => {
    expect(await createApi(MALFORMED_ROW, ROW).listRequestHistory(ROLE_TARGET)).toHaveLength(1);
  });

  test.each([{ action: 'adminAssign' }, { status: 'Denied' }])(
    'with %j is omitted from the open requests',
    async (fields) => {
      const api = createApi({ ...MALFORMED_ROW, ...fields }, ROW);

      expect(await api.listOpenRequests('directoryRole')).toHaveLength(1);
    },
  );

  test.each(['listActiveRoles', 'listOpenRequests'])(
    'that may stand for privilege fails %s',
    async (methodName) => {
      const read = createApi(MALFORMED_ROW, ROW)[methodName]('directoryRole');

      await expect(read).rejects.toThrow('code=malformedResponse');
    },
  );
});
