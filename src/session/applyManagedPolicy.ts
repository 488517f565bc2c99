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

/** Prefers an organisation of the managed tenant, then the one already managed, then a sole one. */
export function findManagedController(
  controllers: readonly SessionController[],
  policy: ManagedPolicy,
): SessionController | undefined {
  if (!isIdentityManaged(policy)) {
    return undefined;
  }
  const tenantControllers = controllers.filter((controller) =>
    hasTenantId(controller.getSession().organisation, policy.tenantConfig.tenantId),
  );
  // LockLogin without IDs must still leave one organisation that can sign in.
  const canAdoptFirst =
    controllers.length === 1 || (policy.isLoginLocked && !getProvisionedConfig(policy));
  return (
    tenantControllers.find(isManagedController) ??
    tenantControllers[0] ??
    controllers.find(isManagedController) ??
    (canAdoptFirst ? controllers[0] : undefined)
  );
}

function isManagedController(controller: SessionController): boolean {
  return controller.getSession().organisation.isManaged;
}

function overrideConfig(controller: SessionController, policy: ManagedPolicy): void {
  const { organisation } = controller.getSession();
  // Defaults must not replace a rejected value, which would sign the user out over a typing error.
  const provisionedConfig = policy.signInBlockers.length === 0 && getProvisionedConfig(policy);
  const config = { ...organisation.config, ...(provisionedConfig || policy.tenantConfig) };
  const isExcluded = organisation.account && findLoginLockFailure(policy, organisation.account);

  if (isExcluded || !isSameRegistration(organisation, config)) {
    controller.signOut('configurationChanged');
  }
  // The user's name for one tenant must not label another.
  const name = hasTenantId(organisation, config.tenantId) ? organisation.name : undefined;
  controller.updateOrganisation({ isManaged: true, config, name });
}

/** Overrides the managed organisation's config, and signs out each account that policy excludes. */
export function applyManagedPolicy(
  controllers: readonly SessionController[],
  policy: ManagedPolicy,
): void {
  const managedController = findManagedController(controllers, policy);
  // This comes first. Each update is published, LockLogin hides every unmanaged organisation, and
  // a published state without an account releases the app lock.
  if (managedController) {
    overrideConfig(managedController, policy);
  }
  for (const controller of controllers.filter((candidate) => candidate !== managedController)) {
    const isReplaced = managedController !== undefined && isManagedController(controller);
    if (policy.isLoginLocked || isReplaced) {
      controller.signOut('configurationChanged');
    }
    controller.updateOrganisation({ isManaged: false });
  }
}
