import type { TenantConfig } from './tenantConfig';

export type Classification = 'CUI' | 'SECRET' | 'TOP_SECRET' | 'TS_SCI';

export interface ManagedKeyReport {
  key: string;
  /** The value as the MDM sent it. */
  rawText: string;
  /** User-facing text. Undefined when the value was applied. */
  rejectionCause?: string;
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
