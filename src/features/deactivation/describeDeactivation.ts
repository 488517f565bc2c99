import { formatCount, formatTimeRoundedUp } from '../../ui/format';
import type { StatusMessageProps } from '../../ui';
import { describeRequestFailure } from '../errors/describeRequestFailure';
import type { RoleStatus } from '../roleDisplay/RoleStatusList';
import {
  getRetryTimeMs,
  isCancellation,
  isDropped,
  type DeactivationItem,
} from './deactivationItems';

/** Says what confirming will do to item, where that is not a plain deactivation. */
export function describePlannedItem(item: DeactivationItem): RoleStatus {
  const { card } = item;
  if (isCancellation(item)) {
    return { label: 'The request will be cancelled' };
  }
  if ('deactivatableTimeMs' in card && card.deactivatableTimeMs !== undefined) {
    return {
      mark: 'waiting',
      label: `Too early until ${formatTimeRoundedUp(card.deactivatableTimeMs)}`,
    };
  }
  return card.state === 'unconfirmed' ? { mark: 'unknown', label: 'May be active' } : {};
}

export function describeDroppedItem(item: DeactivationItem): string {
  if (isCancellation(item)) {
    return 'Request cancelled';
  }
  return item.outcome?.progress.state === 'failed' ? 'Already ended' : 'Deactivated';
}

function describeRemainingPrivilege({ card }: DeactivationItem): string {
  if ('isEndingSoon' in card) {
    return 'Still active';
  }
  return card.state === 'unconfirmed' ? 'May still be active' : 'Still requested';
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
  return progress.state === 'unconfirmed'
    ? {
        mark: 'unknown',
        label: 'May still be active',
        message: `${title}. We’re checking with Microsoft.`,
      }
    : {
        mark: 'failure',
        label: describeRemainingPrivilege(item),
        message: `${title}. ${message}`,
        details,
      };
}

export function summarizeDeactivation(items: readonly DeactivationItem[]): StatusMessageProps {
  const droppedCount = items.filter(isDropped).length;
  const remainingCount = items.length - droppedCount;
  const totalText = formatCount(items.length, 'role');
  if (remainingCount === 0) {
    return { icon: 'shieldCheckmarkFilled', tint: 'success', title: `${totalText} deactivated` };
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
