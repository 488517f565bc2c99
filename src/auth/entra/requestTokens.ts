import Joi from 'joi';
import queryString from 'query-string';
import type { TenantConfig } from '../../config/tenantConfig';
import { parseJson } from '../../lib/parseJson';
import {
  HttpError,
  REQUEST_TIMEOUT_MS,
  type HttpClient,
  type HttpResponse,
} from '../../platform/httpClient';
import { AuthError, type AuthFailure } from '../authError';
import { parseEntraError, type EntraErrorFields } from './parseEntraError';
import { getEndpointUrl } from './registration';

export interface TokenResponse {
  access_token: string;
  expires_in: number;
  refresh_token?: string;
  id_token?: string;
}

const TOKEN_RESPONSE_SCHEMA = Joi.object<TokenResponse>({
  access_token: Joi.string().required(),
  expires_in: Joi.number().required(),
  refresh_token: Joi.string(),
  id_token: Joi.string(),
})
  .unknown()
  .required();

const ERROR_RESPONSE_SCHEMA = Joi.object<EntraErrorFields>({
  error: Joi.string().required(),
  error_description: Joi.string().allow(''),
  correlation_id: Joi.string(),
})
  .unknown()
  .required();

function parseFailure({ status, body }: HttpResponse): AuthFailure {
  if (status === 429 || status >= 500) {
    return { code: 'serviceUnavailable' };
  }
  const result = ERROR_RESPONSE_SCHEMA.validate(parseJson(body));
  return result.error ? { code: 'malformedResponse' } : parseEntraError(result.value);
}

export async function requestTokens(
  httpClient: HttpClient,
  config: TenantConfig,
  parameters: Readonly<Record<string, string>>,
): Promise<TokenResponse> {
  const response = await httpClient
    .sendRequest({
      method: 'POST',
      url: getEndpointUrl(config, 'token'),
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: queryString.stringify({ client_id: config.clientId, ...parameters }),
      timeoutMs: REQUEST_TIMEOUT_MS,
    })
    .catch((error: unknown) => {
      const isUntrusted = error instanceof HttpError && error.code === 'untrustedNetwork';
      throw new AuthError({ code: isUntrusted ? 'untrustedNetwork' : 'offline' }, { cause: error });
    });

  if (response.status !== 200) {
    throw new AuthError(parseFailure(response));
  }
  const result = TOKEN_RESPONSE_SCHEMA.validate(parseJson(response.body));
  if (result.error) {
    // The validation error is not attached, because it holds the tokens.
    throw new AuthError({ code: 'malformedResponse' });
  }
  return result.value;
}
