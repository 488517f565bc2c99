/** User-facing text for a failure. */
export interface ErrorText {
  /** What happened. */
  title: string;
  /** What to do next. */
  message: string;
  /** Codes and IDs, shown under "Details". */
  details?: string;
}

export const OFFLINE_TEXT: ErrorText = {
  title: 'You’re offline',
  message: 'Connect to the internet, then try again.',
};

/** The failure codes that sign-in and directory requests have in common. */
export const COMMON_TEXTS_BY_CODE = {
  offline: OFFLINE_TEXT,
  untrustedNetwork: {
    title: 'Untrusted network connection',
    message:
      'This network didn’t present Microsoft’s certificate, so nothing was sent. Use mobile data or another network.',
  },
  serviceUnavailable: {
    title: 'Microsoft’s service isn’t responding',
    message: 'Try again in a moment.',
  },
  malformedResponse: {
    title: 'Microsoft’s response couldn’t be read',
    message: 'Try again. If it keeps happening, use another network.',
  },
  missingConsent: {
    title: 'Missing role-management permission or admin consent',
    message: 'Ask an administrator to grant admin consent to this app’s registration.',
  },
  conditionalAccess: {
    title: 'Blocked by Conditional Access',
    message:
      'Ask an administrator to check the sign-in log. This iPhone may need to be enrolled, with Microsoft’s Enterprise SSO plug-in.',
  },
} satisfies Record<string, ErrorText>;

export const SESSION_EXPIRED_TEXT: ErrorText = {
  title: 'Your session has ended',
  message: 'Sign in again to continue.',
};

/** Adds what the service itself said to text. diagnostics is keyed by label. */
export function addServiceText(
  { title, message }: ErrorText,
  serviceMessage: string | undefined,
  diagnostics: Readonly<Record<string, string | number | undefined>>,
): ErrorText {
  return {
    title,
    message:
      serviceMessage === undefined ? message : `${message}\nMicrosoft says: ${serviceMessage}`,
    details: Object.entries(diagnostics)
      .flatMap(([label, value]) => (value === undefined ? [] : `${label}: ${value}`))
      .join('\n'),
  };
}
