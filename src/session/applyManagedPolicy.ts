import type { ManagedPolicy } from '../config/managedPolicy';
import type { TenantConfig } from '../config/tenantConfig';
import { findLoginLockFailure, isIdentityManaged } from './managedRules';
import { hasTenantId, isSameRegistration } from './organisation';
import type { SessionController } from './sessionController';

/** Returns the config of the organisation that policy provisions, if it supplies both IDs. */
export function getProvisionedConfig({ tenantConfig }: ManagedPolicy): TenantConfig | undefined {
  const {
    clientId,
    tenantId,
    cloudId = 'global',
    usesRegisteredPermissions = false,
  } = tenantConfig;
  return clientId === undefined || tenantId === undefined
    ? undefined
    : { clientId, tenantId, cloudId, usesRegisteredPermissions };
}

/** Prefers the organisation that is already managed, then one of the same tenant, then a sole one. */
export function findManagedController(
  controllers: readonly SessionController[],
  policy: ManagedPolicy,
): SessionController | undefined {
  if (!isIdentityManaged(policy)) {
    return undefined;
  }
  // LockLogin without IDs must still leave one organisation that can sign in.
  const canAdoptFirst =
    controllers.length === 1 || (policy.isLoginLocked && !getProvisionedConfig(policy));
  return (
    controllers.find((controller) => controller.getSession().organisation.isManaged) ??
    controllers.find((controller) =>
      hasTenantId(controller.getSession().organisation, policy.tenantConfig.tenantId),
    ) ??
    (canAdoptFirst ? controllers[0] : undefined)
  );
}

/** Overrides the managed organisation's config, and signs out each account that policy excludes. */
export function applyManagedPolicy(
  controllers: readonly SessionController[],
  policy: ManagedPolicy,
): void {
  const managedController = findManagedController(controllers, policy);
  // Defaults must not replace a rejected value, which would sign the user out over a typing error.
  const provisionedConfig = policy.signInBlockers.length === 0 && getProvisionedConfig(policy);
  const managedConfig = provisionedConfig || policy.tenantConfig;

  for (const controller of controllers) {
    const { organisation } = controller.getSession();
    const isManaged = controller === managedController;
    const config = { ...organisation.config, ...(isManaged && managedConfig) };
    const isExcluded = isManaged
      ? organisation.account && findLoginLockFailure(policy, organisation.account)
      : policy.isLoginLocked;

    if (isExcluded || !isSameRegistration(organisation, config)) {
      controller.signOut('configurationChanged');
    }
    controller.updateOrganisation({ isManaged, config });
  }
}
