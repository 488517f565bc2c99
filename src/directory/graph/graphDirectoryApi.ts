import type { RequestSchedule } from '@microsoft/microsoft-graph-types';
import { serialize as serializeIsoDuration } from 'tinyduration';
import { MINUTES_PER_HOUR } from '../../lib/time';
import type { DirectoryApi, PoliciesByKey } from '../directoryApi';
import { DirectoryError, requireDirectoryError } from '../directoryError';
import { getRoleKey, type RoleTarget, type ScheduleRequest } from '../roles';
import { CLOCK_TOLERANCE_MS, type ServerClock } from '../serverClock';
import type { GraphClient } from './graphClient';
import { parseValidRows } from './graphSchemas';
import { listScopeNames } from './listScopeNames';
import { appendQuery, buildCurrentUserPath, quoteODataString, type ODataQuery } from './odata';
import { parsePolicies } from './parsePolicies';
import {
  isOpenSelfRequest,
  parseActiveRole,
  parseEligibleRole,
  parseScheduleRequest,
} from './parseSchedules';
import {
  buildPolicyFilter,
  buildTargetFilter,
  DIRECTORY_POLICY_FILTER,
  PIM_RESOURCES,
  serializeTarget,
  type ScheduleRequestBody,
} from './pimResources';

/** Excludes the terminal statuses, so that an undocumented open status is still read. */
const OPEN_REQUEST_FILTER = ['Provisioned', 'Revoked', 'Canceled', 'Denied', 'Failed']
  .map((status) => `status ne ${quoteODataString(status)}`)
  .join(' and ');

function buildSchedule(serverClock: ServerClock, durationMinutes: number): RequestSchedule {
  const hours = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minutes = durationMinutes % MINUTES_PER_HOUR;
  return {
    // Graph replaces a past start with its own time, but a future one delays the activation.
    startDateTime: serverClock.isSynchronized()
      ? new Date(serverClock.getTimeMs() - CLOCK_TOLERANCE_MS).toISOString()
      : undefined,
    expiration: { type: 'afterDuration', duration: serializeIsoDuration({ hours, minutes }) },
  };
}

export function createGraphDirectoryApi(
  graphClient: GraphClient,
  serverClock: ServerClock,
  principalId: string,
): DirectoryApi {
  /** Tenants differ in the query options they accept, so a failed query is repeated without. */
  async function listOwnRows(collectionPath: string, query: ODataQuery): Promise<unknown[]> {
    try {
      return await graphClient.listRows(buildCurrentUserPath(collectionPath, query));
    } catch (error) {
      const { code, httpStatus } = requireDirectoryError(error).failure;
      // A 500 may be transient, so it drops only a filter, which the callers apply again.
      if (code !== 'rejected' && !(httpStatus === 500 && query.$filter)) {
        throw error;
      }
      return graphClient.listRows(buildCurrentUserPath(collectionPath, {}));
    }
  }

  async function listPolicies($filter: string): Promise<PoliciesByKey> {
    const path = appendQuery('/policies/roleManagementPolicyAssignments', {
      $filter,
      $expand: 'policy($expand=rules)',
    });
    return parsePolicies(await graphClient.listRows(path));
  }

  async function createRequest(
    target: RoleTarget,
    fields: ScheduleRequestBody,
  ): Promise<ScheduleRequest> {
    // An eligibility can carry a group's principalId, and sending that would elevate every member.
    const body = { ...fields, ...serializeTarget(target), principalId };
    const response = await graphClient.postResource(PIM_RESOURCES[target.kind].requestPath, body);
    return parseScheduleRequest(target.kind, response);
  }

  return {
    async listEligibleRoles(kind) {
      const { eligibilityPath, nameExpansion } = PIM_RESOURCES[kind];
      const rows = await listOwnRows(eligibilityPath, { $expand: nameExpansion });
      const eligibleRoles = parseValidRows(rows, (row) => parseEligibleRole(kind, row));
      // An empty result would be presented as an account without eligible roles.
      if (eligibleRoles.length === 0 && rows.length > 0) {
        throw new DirectoryError({ code: 'malformedResponse' });
      }
      return eligibleRoles;
    },

    async listActiveRoles(kind) {
      const { assignmentPath, nameExpansion } = PIM_RESOURCES[kind];
      const rows = await listOwnRows(assignmentPath, { $expand: nameExpansion });
      // A malformed row fails the list, because omitting it would hide privilege.
      return rows.map((row) => parseActiveRole(kind, row));
    },

    async listOpenRequests(kind) {
      const { requestPath } = PIM_RESOURCES[kind];
      const rows = await listOwnRows(requestPath, { $filter: OPEN_REQUEST_FILTER });
      return rows.filter(isOpenSelfRequest).map((row) => parseScheduleRequest(kind, row));
    },

    async listRequestHistory(target) {
      const { requestPath } = PIM_RESOURCES[target.kind];
      const rows = await listOwnRows(requestPath, { $filter: buildTargetFilter(target) });
      // An omitted request that grants privilege is still among the open requests or active roles.
      const requests = parseValidRows(rows, (row) => parseScheduleRequest(target.kind, row));
      return requests.filter((request) => request.role.key === getRoleKey(target));
    },

    listDirectoryRolePolicies: () => listPolicies(DIRECTORY_POLICY_FILTER),

    listTargetPolicies: (target) => listPolicies(buildPolicyFilter(target)),

    listScopeNames: (targets) => listScopeNames(graphClient, targets),

    activateRole(target, { durationMinutes, justification, ticketNumber, ticketSystem }) {
      const hasTicket = ticketNumber !== undefined || ticketSystem !== undefined;
      return createRequest(target, {
        action: 'selfActivate',
        justification,
        scheduleInfo: buildSchedule(serverClock, durationMinutes),
        ticketInfo: hasTicket ? { ticketNumber, ticketSystem } : undefined,
      });
    },

    deactivateRole: (target) => createRequest(target, { action: 'selfDeactivate' }),

    async cancelRequest(kind, requestId) {
      const { requestPath } = PIM_RESOURCES[kind];
      await graphClient.postResource(`${requestPath}/${encodeURIComponent(requestId)}/cancel`);
    },
  };
}
