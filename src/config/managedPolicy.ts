import type { TenantConfig } from './tenantConfig';

export type Classification = 'CUI' | 'SECRET' | 'TOP_SECRET' | 'TS_SCI';

export interface ManagedKeyReport {
  /** The key as the MDM spelled it. */
  key: string;
  /** The value as the MDM sent it. */
  rawText: string;
  /** An unknown key, a second spelling of a key and an empty value are `ignored`. */
  status: 'applied' | 'rejected' | 'ignored';
  /** User-facing text. Undefined when the value was applied. */
  cause?: string;
  /** User-facing text that names the fallback for a rejected value, if the key has one. */
  effectText?: string;
}

/** The validated MDM configuration. */
export interface ManagedPolicy {
  /** Holds only the fields that the MDM sets. */
  tenantConfig: Partial<TenantConfig>;
  isLockEnforced: boolean;
  maxTimeoutMinutes?: number;
  isLoginLocked: boolean;
  loginHint?: string;
  appTitle?: string;
  tagline?: string;
  /** `#rrggbb` */
  brandColor?: string;
  classification?: Classification;
  /** One report for each key that the MDM sent. */
  keyReports: readonly ManagedKeyReport[];
  /** Rejected keys without which a sign-in could reach the wrong tenant or account. */
  signInBlockers: readonly ManagedKeyReport[];
}
