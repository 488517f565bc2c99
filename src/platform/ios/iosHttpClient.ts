import { HttpError, MAX_RESPONSE_BYTES, type HttpClient, type HttpErrorCode } from '../httpClient';
import type { NativeHttpResult, Spec } from './NativeDevice';

const URL_ERROR_TIMED_OUT = -1001;

const UNTRUSTED_URL_ERRORS = new Set([
  -1002, // unsupportedURL: the native session refuses a host that has no pins
  -1022, // appTransportSecurityRequiresSecureConnection
  -1200, // secureConnectionFailed, which includes a pin mismatch
  -1201, // serverCertificateHasBadDate
  -1202, // serverCertificateUntrusted
  -1203, // serverCertificateHasUnknownRoot
  -1204, // serverCertificateNotYetValid
]);

const NO_CONNECTION_URL_ERRORS = new Set([
  -1003, // cannotFindHost
  -1004, // cannotConnectToHost
  -1006, // dnsLookupFailed
  -1009, // notConnectedToInternet
  -1018, // internationalRoamingOff
  -1019, // callIsActive
  -1020, // dataNotAllowed
]);

function classifyFailure(failure: NativeHttpResult['failure']): HttpErrorCode {
  if (failure?.isResponseTooLarge) {
    return 'responseTooLarge';
  }
  if (failure?.urlErrorCode === URL_ERROR_TIMED_OUT) {
    return 'timeout';
  }
  // Once part of a request body has left the device, the server may have acted on it.
  if (failure?.sentByteCount !== 0) {
    return 'connectionLost';
  }
  if (UNTRUSTED_URL_ERRORS.has(failure.urlErrorCode)) {
    return 'untrustedNetwork';
  }
  return NO_CONNECTION_URL_ERRORS.has(failure.urlErrorCode) ? 'offline' : 'connectionLost';
}

export function createIosHttpClient(nativeDevice: Pick<Spec, 'sendRequest'>): HttpClient {
  return {
    async sendRequest({ method, url, headers, body = '', timeoutMs }) {
      const { response, failure } = await nativeDevice.sendRequest(
        method,
        url,
        headers,
        body,
        timeoutMs,
        MAX_RESPONSE_BYTES,
      );
      if (!response) {
        throw new HttpError(classifyFailure(failure), { cause: failure });
      }
      return response;
    },
  };
}
