import type { AuthFailure } from './authError';

export interface Account {
  /** Cloud, tenant and principal. Tokens and stored data are keyed by it. */
  key: string;
  /** Always a GUID, also when the configured tenant is a domain. */
  tenantId: string;
  principalId: string;
  displayName: string;
  userPrincipalName: string;
  /** True when another tenant authenticates the user. */
  isGuest?: boolean;
}

export interface SignInOptions {
  /** The account that signs in again. Any other account is refused. */
  expectedAccount?: Account;
  loginHint?: string;
  /** The JSON text of a claims challenge. */
  claims?: string;
  /** Also asks for consent to the PIM for Groups scopes. */
  requestsGroupScopes?: boolean;
  /** Returns a failure to refuse the account before its tokens are stored. */
  validateAccount?: (account: Account) => AuthFailure | undefined;
}

export interface SilentTokenOptions {
  /** Falls back to a token without the group scopes when they lack consent. */
  prefersGroupScopes: boolean;
  /** An access token that Graph refused, and that must not be returned again. */
  rejectedToken?: string;
}

/** Signs in to one app registration. Asynchronous methods reject with AuthError. */
export interface AuthClient {
  /** Opens the browser, so call it only in response to a tap. */
  signIn(options: SignInOptions): Promise<Account>;
  acquireTokenSilent(account: Account, options: SilentTokenOptions): Promise<string>;
  signOut(account: Account): void;
}
