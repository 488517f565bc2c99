import { useManagedPolicy } from '../../session/serviceHooks';

export const PRODUCT_NAME = 'Role Activation';
const DEFAULT_TAGLINE = 'Admin access, only when you need it.';

export function useBranding(): { appTitle: string; tagline: string } {
  const { appTitle = PRODUCT_NAME, tagline = DEFAULT_TAGLINE } = useManagedPolicy();
  return { appTitle, tagline };
}
