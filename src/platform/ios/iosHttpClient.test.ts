import { createIosHttpClient } from './iosHttpClient';

const request = { method: 'POST', url: 'https://graph.microsoft.com/', headers: {}, timeoutMs: 1 };

function sendWithNativeResult(result) {
  return createIosHttpClient({ sendRequest: async () => result }).sendRequest(request);
}

function sendWithNativeFailure(failure) {
  return sendWithNativeResult({
    failure: { sentByteCount: 0, isResponseTooLarge: false, ...failure },
  });
}

test('resolves an error status as a response', async () => {
  const response = { status: 503, headers: {}, body: '' };

  await expect(sendWithNativeResult({ response })).resolves.toEqual(response);
});

test.each([
  [-1001, 'timeout'],
  [-1005, 'connectionLost'],
  [-1009, 'offline'],
  [-1200, 'untrustedNetwork'],
  [-1, 'connectionLost'],
])('maps NSURLError %d to %s', async (urlErrorCode, code) => {
  await expect(sendWithNativeFailure({ urlErrorCode })).rejects.toMatchObject({ code });
});

test('reports a lost connection when the network drops after the body was sent', async () => {
  const result = sendWithNativeFailure({ urlErrorCode: -1009, sentByteCount: 310 });

  await expect(result).rejects.toMatchObject({ code: 'connectionLost' });
});

test('reports a response that the native session cancelled for its size', async () => {
  const result = sendWithNativeFailure({ urlErrorCode: -999, isResponseTooLarge: true });

  await expect(result).rejects.toMatchObject({ code: 'responseTooLarge' });
});
