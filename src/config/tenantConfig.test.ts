import { parseClientId, parseTenantId } from './tenantConfig';

const GUID = '3f2a9c1e-77b0-4d1c-9e55-6b1f0c7a8d04';

describe.each([
  ['parseClientId', parseClientId],
  ['parseTenantId', parseTenantId],
])('%s', (_functionName, parseId) => {
  test.each([
    ['upper case', GUID.toUpperCase()],
    ['braces', `{${GUID}}`],
    ['surrounding white space', `\t ${GUID}\u00a0\r\n`],
    ['invisible characters', `\ufeff${GUID}\u200b`],
    ['en dashes', GUID.replaceAll('-', '\u2013')],
  ])('normalizes a GUID with %s', (_variation, text) => {
    expect(parseId(text)).toEqual({ value: GUID });
  });

  test('accepts a GUID without RFC 4122 version bits', () => {
    const guid = '00001111-aaaa-2222-3333-cccc4444dddd';

    expect(parseId(guid)).toEqual({ value: guid });
  });

  test.each([
    [' ', /^Enter the/],
    [GUID.slice(0, -1), /too short/],
    [`${GUID}0`, /too long/],
    [GUID.replace('77b0', '77bO'), /contains “o”/],
    [GUID.replace('-4d1c', ' 4d1c'), /contains a space/],
    [GUID.replace('0-4', '04-'), /hyphens are misplaced/],
  ])('names the cause for %j', (text, expectedCause) => {
    expect(parseId(text).error).toMatch(expectedCause);
  });
});

test.each([
  [' Contoso.OnMicrosoft.com ', 'contoso.onmicrosoft.com'],
  ['deadbeef.example', 'deadbeef.example'],
])('parseTenantId accepts the domain %j', (text, expectedId) => {
  expect(parseTenantId(text)).toEqual({ value: expectedId });
});

test.each([
  ['admin@contoso.example', /email address/],
  ['https://login.microsoftonline.com/contoso.example', /web address/],
  ['contoso', /full domain/],
  ['common', /full domain/],
])('parseTenantId names the cause for %j', (text, expectedCause) => {
  expect(parseTenantId(text).error).toMatch(expectedCause);
});
