export const CLOUD_IDS = ['global', 'usGovernment', 'usGovernmentDod'] as const;

export type CloudId = (typeof CLOUD_IDS)[number];

export interface Cloud {
  displayName: string;
  loginHost: string;
  graphHost: string;
}

/** Every host that the app contacts. NSPinnedDomains in Info.plist must list exactly these. */
export const CLOUDS: Readonly<Record<CloudId, Cloud>> = {
  global: {
    displayName: 'Global',
    loginHost: 'login.microsoftonline.com',
    graphHost: 'graph.microsoft.com',
  },
  usGovernment: {
    displayName: 'US Government (GCC High)',
    loginHost: 'login.microsoftonline.us',
    graphHost: 'graph.microsoft.us',
  },
  usGovernmentDod: {
    displayName: 'US Government (DoD)',
    loginHost: 'login.microsoftonline.us',
    graphHost: 'dod-graph.microsoft.us',
  },
};
