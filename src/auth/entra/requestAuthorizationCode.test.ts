import { createHash } from 'node:crypto';
import { fakeCryptoProvider } from '../../../dev/platform/fakeCryptoProvider';
import { requestAuthorizationCode } from './requestAuthorizationCode';

const CONFIG = { cloudId: 'global', clientId: 'client1', tenantId: 'contoso.example' };
const REDIRECT_URI = 'msauth.example.App://auth';

/** The browser returns callbackTemplate, with the request's state in place of STATE. */
async function runAuthorization(
  callbackTemplate = `${REDIRECT_URI}?code=c&state=STATE`,
  loginHint?,
) {
  let query;
  const platform = {
    appInfo: { bundleId: 'example.App' },
    cryptoProvider: fakeCryptoProvider,
    webAuthSession: {
      async openUrl(url) {
        query = Object.fromEntries(new URL(url).searchParams);
        return callbackTemplate.replace('STATE', query.state);
      },
    },
  };
  const grant = await requestAuthorizationCode(platform, CONFIG, {
    scope: 'openid',
    claims: '{}',
    loginHint,
  });
  return { grant, query };
}

test('asks for a code at the redirect URI of the bundle', async () => {
  const { query } = await runAuthorization();

  expect(query).toMatchObject({
    client_id: 'client1',
    response_type: 'code',
    response_mode: 'query',
    redirect_uri: REDIRECT_URI,
  });
});

test('the challenge is the S256 digest of the verifier', async () => {
  const { grant, query } = await runAuthorization();

  expect(query).toMatchObject({
    code_challenge: createHash('sha256').update(grant.code_verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
});

test('the verifier has the length and alphabet of RFC 7636', async () => {
  const { grant } = await runAuthorization();

  expect(grant.code_verifier).toMatch(/^[\w.~-]{43,128}$/);
});

test('no verifier or state is used twice', async () => {
  const authorizations = [await runAuthorization(), await runAuthorization()];

  const values = authorizations.flatMap(({ grant, query }) => [grant.code_verifier, query.state]);

  expect(new Set(values).size).toBe(4);
});

test.each([
  [undefined, 'select_account'],
  ['admin+pim@contoso.example', undefined],
])('login_hint=%s is sent with prompt=%s', async (loginHint, expectedPrompt) => {
  const { query } = await runAuthorization(undefined, loginHint);

  expect([query.login_hint, query.prompt]).toEqual([loginHint, expectedPrompt]);
});

test.each([
  `${REDIRECT_URI}?code=a%2Bb==&state=STATE`,
  `${REDIRECT_URI}/?code=a%2Bb==&state=STATE`,
  `${REDIRECT_URI.toLowerCase()}/?code=a%2Bb==&state=STATE#`,
])('reads the code from %s', async (callbackTemplate) => {
  const { grant } = await runAuthorization(callbackTemplate);

  expect(grant.code).toBe('a+b==');
});

test.each([
  `${REDIRECT_URI}?code=c&state=other`,
  `${REDIRECT_URI}?code=c`,
  `${REDIRECT_URI}?state=STATE`,
  `${REDIRECT_URI}?code=c&code=d&state=STATE`,
  `${REDIRECT_URI}/other?code=c&state=STATE`,
])('refuses the callback %s', async (callbackTemplate) => {
  await expect(runAuthorization(callbackTemplate)).rejects.toThrow('code=malformedResponse');
});

test("Back on Microsoft's page is a cancellation, not a refusal", async () => {
  const callbackTemplate = `${REDIRECT_URI}?error=access_denied&error_subcode=cancel&state=STATE`;

  await expect(runAuthorization(callbackTemplate)).rejects.toThrow('code=cancelled');
});
