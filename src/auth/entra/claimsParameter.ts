import merge from 'lodash/merge';
import { parseJson } from '../../lib/parseJson';

/** `cp1` declares that the app handles claims challenges. */
const CLIENT_CAPABILITIES = { access_token: { xms_cc: { values: ['cp1'] } } };

export const EMPTY_CLAIMS = '{}';

export function buildClaimsParameter(challengeClaims = EMPTY_CLAIMS): string {
  return JSON.stringify(merge({}, parseJson(challengeClaims), CLIENT_CAPABILITIES));
}
