import Joi from 'joi';
import { MS_PER_MINUTE } from '../../lib/time';
import type {
  ActiveRole,
  EligibleRole,
  RoleKind,
  ScheduleRequest,
  ScheduleRequestStatus,
} from '../roles';
import {
  createParser,
  OPTIONAL_DURATION,
  OPTIONAL_TEXT,
  OPTIONAL_TIMESTAMP,
  REQUIRED_TEXT,
} from './graphSchemas';
import { PIM_RESOURCES } from './pimResources';

interface InstanceRow {
  assignmentType?: string;
  memberType?: string;
  startDateTime?: number;
  endDateTime?: number;
}

interface RequestRow {
  id: string;
  approvalId?: string;
  createdDateTime?: number;
  completedDateTime?: number;
  scheduleInfo?: {
    startDateTime?: number;
    expiration?: { endDateTime?: number; duration?: number };
  };
}

// Graph varies the casing of enumeration values, so the schemas lowercase them.
const parseInstanceRow = createParser(
  Joi.object<InstanceRow>({
    assignmentType: OPTIONAL_TEXT.lowercase(),
    memberType: OPTIONAL_TEXT.lowercase(),
    startDateTime: OPTIONAL_TIMESTAMP,
    endDateTime: OPTIONAL_TIMESTAMP,
  }),
);

const parseRequestEnums = createParser(
  Joi.object<{ action: string; status: string }>({
    action: REQUIRED_TEXT.lowercase(),
    status: REQUIRED_TEXT.lowercase(),
  }),
);

const parseRequestRow = createParser(
  Joi.object<RequestRow>({
    id: REQUIRED_TEXT,
    approvalId: OPTIONAL_TEXT,
    createdDateTime: OPTIONAL_TIMESTAMP,
    completedDateTime: OPTIONAL_TIMESTAMP,
    scheduleInfo: Joi.object({
      startDateTime: OPTIONAL_TIMESTAMP,
      expiration: Joi.object({
        endDateTime: OPTIONAL_TIMESTAMP,
        duration: OPTIONAL_DURATION,
      }).empty(null),
    }).empty(null),
  }),
);

const STATUSES = new Map<string, ScheduleRequestStatus>([
  ['pendingapproval', 'pendingApproval'],
  ['pendingadmindecision', 'pendingApproval'],
  ['granted', 'granted'],
  ['schedulecreated', 'granted'],
  ['provisioned', 'provisioned'],
  ['revoked', 'revoked'],
  ['canceled', 'cancelled'],
  ['denied', 'denied'],
  ['failed', 'failed'],
  // Graph does not document these four. PIM's Azure resource API, which shares its statuses, does.
  ['pendingapprovalprovisioning', 'pendingApproval'],
  ['admindenied', 'denied'],
  ['timedout', 'failed'],
  ['invalid', 'failed'],
]);

const OPEN_STATUSES: readonly ScheduleRequestStatus[] = [
  'pendingApproval',
  'granted',
  'provisioning',
];

const ACTIONS = new Map<string, ScheduleRequest['action']>([
  ['selfactivate', 'activate'],
  ['selfdeactivate', 'deactivate'],
]);

function isInherited({ memberType = 'direct' }: InstanceRow): boolean {
  return memberType !== 'direct';
}

export function parseEligibleRole(kind: RoleKind, row: unknown): EligibleRole {
  const instance = parseInstanceRow(row);
  return {
    role: PIM_RESOURCES[kind].parseRole(row),
    eligibilityEndTimeMs: instance.endDateTime,
    isInherited: isInherited(instance),
  };
}

export function parseActiveRole(kind: RoleKind, row: unknown): ActiveRole {
  const instance = parseInstanceRow(row);
  return {
    role: PIM_RESOURCES[kind].parseRole(row),
    assignmentType: instance.assignmentType === 'activated' ? 'activated' : 'assigned',
    startTimeMs: instance.startDateTime,
    endTimeMs: instance.endDateTime,
    isInherited: isInherited(instance),
  };
}

function getEndTimeMs({ scheduleInfo = {} }: RequestRow): number | undefined {
  const { startDateTime, expiration: { endDateTime, duration } = {} } = scheduleInfo;
  if (endDateTime !== undefined || startDateTime === undefined || duration === undefined) {
    return endDateTime;
  }
  return startDateTime + duration * MS_PER_MINUTE;
}

function parseActionAndStatus(row: unknown): Pick<ScheduleRequest, 'action' | 'status'> {
  const { action, status } = parseRequestEnums(row);
  return { action: ACTIONS.get(action) ?? 'other', status: STATUSES.get(status) ?? 'provisioning' };
}

/** Reads no other field, so that a finished or an administrator's request cannot fail a list. */
export function isOpenSelfRequest(row: unknown): boolean {
  const { action, status } = parseActionAndStatus(row);
  return action !== 'other' && OPEN_STATUSES.includes(status);
}

export function parseScheduleRequest(kind: RoleKind, row: unknown): ScheduleRequest {
  const request = parseRequestRow(row);
  return {
    id: request.id,
    role: PIM_RESOURCES[kind].parseRole(row),
    ...parseActionAndStatus(row),
    hasApprovalStage: request.approvalId !== undefined,
    createdTimeMs: request.createdDateTime,
    completedTimeMs: request.completedDateTime,
    startTimeMs: request.scheduleInfo?.startDateTime,
    endTimeMs: getEndTimeMs(request),
  };
}
