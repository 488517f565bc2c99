import { parseIdToken } from './parseIdToken';

const TENANT_ID = '11111111-2222-4333-8444-55555555aaaa';
const ISSUER = `https://login.microsoftonline.us/${TENANT_ID}/v2.0`;
const CONFIG = { cloudId: 'usGovernment', clientId: 'client1', tenantId: TENANT_ID };

function parseClaims(overrides) {
  const claims = {
    aud: 'client1',
    iss: ISSUER,
    tid: TENANT_ID,
    oid: 'user1',
    preferred_username: 'admin@contoso.example',
    ...overrides,
  };
  return parseIdToken(`e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`, CONFIG);
}

test('the account key is the cloud, tenant and principal in lower case', () => {
  const account = parseClaims({ tid: TENANT_ID.toUpperCase(), oid: 'USER1' });

  expect(account.key).toBe(`usGovernment:${TENANT_ID}:user1`);
});

test('decodes a name outside ASCII', () => {
  expect(parseClaims({ name: 'Équipe 管理' }).displayName).toBe('Équipe 管理');
});

test('an account without a name is shown by its user name', () => {
  expect(parseClaims({}).displayName).toBe('admin@contoso.example');
});

test.each([
  [undefined, false],
  [ISSUER, false],
  ['https://sts.windows.net/another-tenant/', true],
])('idp=%s gives isGuest=%s', (idp, isGuest) => {
  expect(parseClaims({ idp }).isGuest).toBe(isGuest);
});

test.each([
  [{ tid: 'another-tenant' }, 'wrongTenant'],
  [{ aud: 'another-client' }, 'malformedResponse'],
  [{ oid: null }, 'malformedResponse'],
])('a token with %j fails with %s', (overrides, expectedCode) => {
  expect(() => parseClaims(overrides)).toThrow(`code=${expectedCode}`);
});

test('refuses text that is not a JWT', () => {
  expect(() => parseIdToken('text', CONFIG)).toThrow('code=malformedResponse');
});
