import { generateRoles } from '../../../dev/fakeTenant/sampleTenant';
import { getCurrentAccount } from '../../../dev/prepareInstallation';
import { createTestEnvironment } from '../../testEnvironment';

const OPTIONS = { roles: generateRoles(45), settings: { pageSize: 20 } };

test('every page of roles is listed, each role with its policy', async () => {
  const { services } = await createTestEnvironment(OPTIONS);

  const { eligible } = getCurrentAccount(services).cardStore.getState();

  expect(eligible.filter(({ policy }) => policy !== undefined)).toHaveLength(45);
});

test('policies are filtered by scope alone, however many roles there are', async () => {
  const { cloud } = await createTestEnvironment(OPTIONS);

  const filters = cloud.requestLog
    .filter(({ url }) => url.includes('/policies/'))
    .map(({ url }) => new URL(url).searchParams.get('$filter'));

  expect(new Set(filters)).toEqual(new Set(["scopeId eq '/' and scopeType eq 'DirectoryRole'"]));
});

test('every role list is scoped to the caller, who needs no standing role', async () => {
  const { cloud } = await createTestEnvironment(OPTIONS);

  const lastSegments = cloud.requestLog
    .filter(({ url }) => url.includes('/v1.0/roleManagement/'))
    .map(({ url }) => new URL(url).pathname.split('/').at(-1));

  expect(new Set(lastSegments)).toEqual(new Set(["filterByCurrentUser(on='principal')"]));
});
