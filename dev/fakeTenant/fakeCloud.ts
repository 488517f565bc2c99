import { Hono } from 'hono';
import { createEntraRoutes, type FindTenant } from './entra/entraRoutes';
import { createGrantRegistry, type Grant } from './entra/grants';
import { buildFaultResponse, takeFault, type Fault, type LoggedRequest } from './faults';
import { createGraphRoutes } from './graph/graphRoutes';
import { addSeededState, decideRequests, listHeldInstances } from './pim/roleState';
import { SAMPLE_DOMAIN, SAMPLE_TENANT } from './sampleTenant';
import { createTenant, type Tenant, type TenantRole } from './tenant';
import type { TenantSeed, TenantSettings } from './tenantSeed';

/** Arguments are JSON, so that the preview can call these too. `domain` defaults to the sample's. */
export interface FakeCloudControls {
  addTenant(seed: TenantSeed): void;
  updateSettings(settings: Partial<TenantSettings>, domain?: string): void;
  decideRequests(decision: 'approve' | 'deny', domain?: string): void;
  /** The next Graph request gets a 401, and a token refresh succeeds. */
  revokeAccessTokens(domain?: string): void;
  /** Revokes the refresh tokens too. */
  revokeSessions(domain?: string): void;
  /** The next Graph request gets a continuous access evaluation challenge. */
  challengeAccessTokens(domain?: string): void;
  addFault(fault: Fault): void;
  clearFaults(): void;
  setLatency(latencyMs: number): void;
  advanceClock(durationMs: number): void;
}

/** Entra and Graph, for any number of tenants. */
export interface FakeCloud extends FakeCloudControls {
  /** Takes requests with their real URLs, such as `https://graph.microsoft.com/v1.0/...`. */
  handleRequest(request: Request): Promise<Response>;
  requestLog: LoggedRequest[];
  getTenant(domain?: string): Tenant;
  /** Returns the activated roles that grant privilege now, whatever the lists show. */
  listHeldRoles(domain?: string): TenantRole[];
}

interface FakeCloudOptions {
  /** Creates a sample tenant for whatever IDs a sign-in names. */
  acceptsAnyRegistration?: boolean;
}

export function createFakeCloud({ acceptsAnyRegistration }: FakeCloudOptions = {}): FakeCloud {
  const tenants: Tenant[] = [];
  const registry = createGrantRegistry();
  const requestLog: LoggedRequest[] = [];
  let faults: Fault[] = [];
  let latencyMs = 0;
  let clockOffsetMs = 0;

  const getTimeMs = (): number => Date.now() + clockOffsetMs;

  const findTenant = (idOrDomain: string): Tenant | undefined =>
    tenants.find(({ id, domain }) => id === idOrDomain || domain === idOrDomain);

  function getTenant(domain = SAMPLE_DOMAIN): Tenant {
    const tenant = findTenant(domain);
    if (!tenant) {
      throw new RangeError(`Unknown tenant: domain=${domain}`);
    }
    return tenant;
  }

  function addTenant(seed: TenantSeed): Tenant {
    const tenant = createTenant(seed, getTimeMs);
    tenant.roles.forEach((role) => addSeededState(tenant, role));
    tenants.push(tenant);
    return tenant;
  }

  const provisionTenant: FindTenant = (idOrDomain, clientId) => {
    const identity = idOrDomain.includes('.') ? { domain: idOrDomain } : { tenantId: idOrDomain };
    const tenant = findTenant(idOrDomain) ?? addTenant({ ...SAMPLE_TENANT, ...identity });
    tenant.clientIds.add(clientId);
    return tenant;
  };

  function deleteGrants(grantsBySecret: Map<string, Grant>, domain: string | undefined): void {
    for (const [secret, { tenant }] of grantsBySecret) {
      if (tenant === getTenant(domain)) {
        grantsBySecret.delete(secret);
      }
    }
  }

  async function logRequest(request: Request): Promise<LoggedRequest> {
    const headers = Object.fromEntries(request.headers);
    const accessToken = headers.authorization?.replace(/^Bearer /, '') ?? '';
    const loggedRequest = {
      method: request.method,
      url: decodeURIComponent(request.url),
      headers,
      body: request.body ? await request.clone().text() : '',
      tokenDomain: registry.accessTokens.get(accessToken)?.tenant.domain,
      timeMs: getTimeMs(),
    };
    requestLog.push(loggedRequest);
    return loggedRequest;
  }

  const routes = new Hono()
    .route('/v1.0', createGraphRoutes(registry))
    .route('/', createEntraRoutes(registry, acceptsAnyRegistration ? provisionTenant : findTenant));

  return {
    requestLog,
    getTenant,
    addTenant,

    async handleRequest(request) {
      const fault = takeFault(faults, await logRequest(request));
      if (latencyMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, latencyMs));
      }
      if (fault?.isProcessed) {
        await routes.fetch(request);
      }
      const response = fault ? buildFaultResponse(fault) : await routes.fetch(request);
      response.headers.set('Date', new Date(getTimeMs()).toUTCString());
      return response;
    },

    listHeldRoles: (domain) =>
      listHeldInstances(getTenant(domain))
        .filter(({ assignmentType }) => assignmentType === 'Activated')
        .map(({ role }) => role),

    updateSettings: (settings, domain) => Object.assign(getTenant(domain).settings, settings),

    decideRequests: (decision, domain) => decideRequests(getTenant(domain), decision),

    revokeAccessTokens: (domain) => deleteGrants(registry.accessTokens, domain),

    revokeSessions(domain) {
      deleteGrants(registry.accessTokens, domain);
      deleteGrants(registry.refreshTokens, domain);
    },

    challengeAccessTokens(domain) {
      for (const grant of registry.accessTokens.values()) {
        grant.isChallenged ||= grant.tenant === getTenant(domain);
      }
    },

    addFault: (fault) => faults.push({ ...fault }),

    clearFaults() {
      faults = [];
    },

    setLatency(nextLatencyMs) {
      latencyMs = nextLatencyMs;
    },

    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
  };
}
