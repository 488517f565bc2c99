import fc from 'fast-check';
import { MANAGED_KEYS } from './managedKeys';
import { parseManagedPolicy } from './parseManagedPolicy';

const GUID = '3f2a9c1e-77b0-4d1c-9e55-6b1f0c7a8d04';

function listBlockingKeys(config) {
  return parseManagedPolicy(config).signInBlockers.map(({ key }) => key);
}

test('an empty configuration restricts nothing', () => {
  expect(parseManagedPolicy({})).toEqual({
    tenantConfig: {},
    isLockEnforced: false,
    isLoginLocked: false,
    keyReports: [],
    signInBlockers: [],
  });
});

describe('values', () => {
  test.each([
    ['ClientId', ` {${GUID.toUpperCase()}} `, { tenantConfig: { clientId: GUID } }],
    ['TenantId', 'Contoso.Example\n', { tenantConfig: { tenantId: 'contoso.example' } }],
    ['Cloud', 'GCC', { tenantConfig: { cloudId: 'global' } }],
    ['Cloud', 'gcc-high', { tenantConfig: { cloudId: 'usGovernment' } }],
    ['Cloud', 'US Government (DoD)', { tenantConfig: { cloudId: 'usGovernmentDod' } }],
    ['UseRegisteredPermissions', 'TRUE', { tenantConfig: { usesRegisteredPermissions: true } }],
    ['UseRegisteredPermissions', 0, { tenantConfig: { usesRegisteredPermissions: false } }],
    ['EnforceAppLock', true, { isLockEnforced: true }],
    ['EnforceAppLock', 'True', { isLockEnforced: true }],
    ['EnforceAppLock', 'YES', { isLockEnforced: true }],
    ['EnforceAppLock', 1, { isLockEnforced: true }],
    ['EnforceAppLock', false, { isLockEnforced: false }],
    ['EnforceAppLock', ' False ', { isLockEnforced: false }],
    ['EnforceAppLock', '0', { isLockEnforced: false }],
    ['LockLogin', '1', { isLoginLocked: true }],
    ['LoginHint', ' Admin@Contoso.Example ', { loginHint: 'admin@contoso.example' }],
    ['MaxInactivityMinutes', ' 5 ', { maxTimeoutMinutes: 5 }],
    ['MaxInactivityMinutes', '5.0', { maxTimeoutMinutes: 5 }],
    ['MaxInactivityMinutes', 10, { maxTimeoutMinutes: 10 }],
    ['AppTitle', ' Contoso Admin ', { appTitle: 'Contoso Admin' }],
    ['AppTitle', 365, { appTitle: '365' }],
    ['Tagline', 'Accès privilégié', { tagline: 'Accès privilégié' }],
    ['BrandColor', '#0B6A58', { brandColor: '#0b6a58' }],
    ['BrandColor', '0B6A58', { brandColor: '#0b6a58' }],
    ['BrandColor', '#F60', { brandColor: '#ff6600' }],
    ['Classification', 'cui', { classification: 'CUI' }],
    ['Classification', 'Secret', { classification: 'SECRET' }],
    ['Classification', 'top secret', { classification: 'TOP_SECRET' }],
    ['Classification', 'TS-SCI', { classification: 'TS_SCI' }],
    ['Classification', 'TS\u2013SCI', { classification: 'TS_SCI' }],
    ['Classification', 'TOP SECRET//SCI', { classification: 'TS_SCI' }],
    ['Classification', 'none', { classification: undefined }],
  ])('%s applies %j', (key, value, expectedPolicy) => {
    expect(parseManagedPolicy({ [key]: value })).toMatchObject({
      ...expectedPolicy,
      keyReports: [{ key, status: 'applied' }],
    });
  });

  test.each([
    ['ClientId', GUID.slice(0, -1), /too short/],
    ['TenantId', '{{tenantid}}', /variable/],
    ['Cloud', 'China', /Global, GCCHigh or DoD/],
    ['EnforceAppLock', 'always', /true or false/],
    ['EnforceAppLock', 2, /true or false/],
    ['LoginHint', '{{userprincipalname}}', /variable/],
    ['LoginHint', '$EMAIL', /variable/],
    ['LoginHint', 'adm-$USERNAME@contoso.example', /variable/],
    ['LoginHint', '{partialupn}@contoso.example', /variable/],
    ['LoginHint', 'CONTOSO\\admin', /user principal name/],
    ['MaxInactivityMinutes', 0, /whole number/],
    ['MaxInactivityMinutes', 2.5, /whole number/],
    ['MaxInactivityMinutes', '5 min', /whole number/],
    ['AppTitle', 'x'.repeat(41), /at most 40/],
    ['AppTitle', ['Contoso'], /single value/],
    ['Tagline', { en: 'Welcome' }, /single value/],
    ['BrandColor', 'teal', /hexadecimal/],
    ['BrandColor', '#FF0B6A58', /hexadecimal/],
    ['Classification', 'Confidential', /None, CUI/],
  ])('%s rejects %j with the cause', (key, value, expectedCause) => {
    expect(parseManagedPolicy({ [key]: value }).keyReports).toMatchObject([
      { key, status: 'rejected', cause: expect.stringMatching(expectedCause) },
    ]);
  });

  test.each([
    ['EnforceAppLock', { isLockEnforced: true }],
    ['MaxInactivityMinutes', { maxTimeoutMinutes: 1 }],
    ['LockLogin', { isLoginLocked: true }],
    ['UseRegisteredPermissions', { tenantConfig: { usesRegisteredPermissions: true } }],
  ])('a rejected %s takes its strictest value', (key, expectedPolicy) => {
    expect(parseManagedPolicy({ [key]: 'invalid' })).toMatchObject(expectedPolicy);
  });

  test('a rejected value disables no other key', () => {
    const policy = parseManagedPolicy({ BrandColor: 'teal', EnforceAppLock: true });

    expect(policy).toMatchObject({ brandColor: undefined, isLockEnforced: true });
  });

  test('an empty value counts as absent', () => {
    expect(parseManagedPolicy({ MaxInactivityMinutes: ' ' })).toMatchObject({
      maxTimeoutMinutes: undefined,
      keyReports: [{ status: 'ignored', cause: 'The value is empty.' }],
    });
  });
});

describe('keys', () => {
  test.each(['ClientID', 'clientid', 'client_id', ' Client ID '])('%j sets ClientId', (key) => {
    expect(parseManagedPolicy({ [key]: GUID }).tenantConfig).toEqual({ clientId: GUID });
  });

  test('an unknown key is reported as ignored', () => {
    expect(parseManagedPolicy({ Timeout: 5 }).keyReports).toEqual([
      {
        key: 'Timeout',
        rawText: '5',
        status: 'ignored',
        cause: 'The app has no key with this name.',
      },
    ]);
  });

  test('the exact spelling takes precedence over another', () => {
    expect(parseManagedPolicy({ ENFORCEAPPLOCK: false, EnforceAppLock: true })).toMatchObject({
      isLockEnforced: true,
      keyReports: [
        { key: 'EnforceAppLock', status: 'applied' },
        { key: 'ENFORCEAPPLOCK', cause: 'Another key already sets EnforceAppLock.' },
      ],
    });
  });

  test('their order does not change the policy', () => {
    const entries = Object.entries({ tagline: 'One', TAGLINE: 'Two', Other: 1, Unknown: 2 });

    expect(parseManagedPolicy(Object.fromEntries(entries))).toEqual(
      parseManagedPolicy(Object.fromEntries(entries.toReversed())),
    );
  });

  test('any dictionary yields exactly one report for each key', () => {
    const key = fc.oneof(fc.mixedCase(fc.constantFrom(...MANAGED_KEYS)), fc.string());

    fc.assert(
      fc.property(fc.dictionary(key, fc.jsonValue({ maxDepth: 1 })), (config) => {
        const reportedKeys = parseManagedPolicy(config).keyReports.map((report) => report.key);
        expect(reportedKeys.sort()).toEqual(Object.keys(config).sort());
      }),
      { seed: 12, numRuns: 300 },
    );
  });
});

describe('sign-in', () => {
  test.each(['ClientId', 'TenantId', 'Cloud', 'tenantID'])('is blocked by a rejected %s', (key) => {
    expect(listBlockingKeys({ [key]: 'invalid' })).toEqual([key]);
  });

  test.each(['{{userprincipalname}}', ''])('is blocked by LockLogin with LoginHint=%j', (value) => {
    expect(listBlockingKeys({ LockLogin: true, LoginHint: value })).toEqual(['LoginHint']);
  });

  test('is not blocked by a rejected LoginHint without LockLogin', () => {
    expect(listBlockingKeys({ LoginHint: '{{userprincipalname}}' })).toEqual([]);
  });

  test('is not blocked by LockLogin without LoginHint', () => {
    expect(listBlockingKeys({ LockLogin: true })).toEqual([]);
  });
});
