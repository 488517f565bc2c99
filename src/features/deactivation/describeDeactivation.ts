import { formatCount, formatTimeRoundedUp } from '../../ui/format';
import type { StatusMessageProps } from '../../ui';
import { describeRequestFailure } from '../errors/describeRequestFailure';
import { getPrivilegeStatus, type PrivilegeStatus } from '../organisations/countPrivileges';
import type { RoleStatus } from '../roleDisplay/RoleStatusList';
import {
  getDeactivatableTimeMs,
  getRetryTimeMs,
  isCancellation,
  isDropped,
  type DeactivationItem,
} from './deactivationItems';

const REMAINING_PRIVILEGE_LABELS: Record<PrivilegeStatus, string> = {
  active: 'Still active',
  unconfirmed: 'May still be active',
  requested: 'Still requested',
};

/** Says what confirming will do to item, where that is not a plain deactivation. */
export function describePlannedItem(item: DeactivationItem): RoleStatus {
  const { card } = item;
  if (item.needsSignIn) {
    return { mark: 'waiting', label: 'Needs sign-in first' };
  }
  if (isCancellation(item)) {
    return { label: 'The request will be cancelled' };
  }
  const deactivatableTimeMs = getDeactivatableTimeMs(card);
  if (deactivatableTimeMs !== undefined) {
    return {
      mark: 'waiting',
      label: `Too early until ${formatTimeRoundedUp(deactivatableTimeMs)}`,
    };
  }
  return card.state === 'unconfirmed' ? { mark: 'unknown', label: 'May be active' } : {};
}

function describeDroppedItem(item: DeactivationItem): string {
  if (isCancellation(item)) {
    return 'Request cancelled';
  }
  return item.outcome?.progress.state === 'failed' ? 'Already ended' : 'Deactivated';
}

export function describeSentItem(item: DeactivationItem): RoleStatus {
  const progress = item.outcome?.progress;
  if (!progress) {
    return { mark: 'busy' };
  }
  if (isDropped(item)) {
    return { mark: 'success', label: describeDroppedItem(item) };
  }
  const retryTimeMs = getRetryTimeMs(item);
  if (retryTimeMs !== undefined) {
    return {
      mark: 'waiting',
      label: `Still active · try again at ${formatTimeRoundedUp(retryTimeMs)}`,
    };
  }
  if (!('failure' in progress)) {
    return { mark: 'waiting', label: 'Still active · Microsoft is working on it' };
  }
  const { title, message, details } = describeRequestFailure(progress.failure);
  const advice =
    progress.failure.code === 'signInRequired'
      ? `Sign in to ${item.organisationName}, then try again.`
      : message;
  return progress.state === 'unconfirmed'
    ? {
        mark: 'unknown',
        label: REMAINING_PRIVILEGE_LABELS.unconfirmed,
        message: `${title}. We’re checking with Microsoft.`,
      }
    : {
        mark: 'failure',
        label: REMAINING_PRIVILEGE_LABELS[getPrivilegeStatus(item.card)],
        message: `${title}. ${advice}`,
        details,
      };
}

function summarizeSuccess(items: readonly DeactivationItem[]): StatusMessageProps {
  const requestCount = items.filter(isCancellation).length;
  const roleCount = items.length - requestCount;
  const requestText = `${formatCount(requestCount, 'request')} cancelled`;
  return {
    icon: 'shieldCheckmarkFilled',
    tint: 'success',
    title: roleCount === 0 ? requestText : `${formatCount(roleCount, 'role')} deactivated`,
    message: roleCount > 0 && requestCount > 0 ? `${requestText}.` : undefined,
  };
}

export function summarizeDeactivation(items: readonly DeactivationItem[]): StatusMessageProps {
  const droppedCount = items.filter(isDropped).length;
  const remainingCount = items.length - droppedCount;
  const totalText = formatCount(items.length, 'role');
  if (remainingCount === 0) {
    return summarizeSuccess(items);
  }
  const sentences = [
    `You may still hold ${remainingCount === 1 ? 'one role' : `${remainingCount} roles`}.`,
    items.some(getRetryTimeMs) &&
      describeRequestFailure({ code: 'activeDurationTooShort' }).message,
  ];
  return {
    icon: 'shieldErrorFilled',
    tint: 'warning',
    title:
      droppedCount === 0
        ? 'Nothing deactivated yet'
        : `${droppedCount} of ${totalText} deactivated`,
    message: sentences.filter(Boolean).join(' '),
  };
}
