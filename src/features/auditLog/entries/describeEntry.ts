import type { AuditEvent } from '../../../audit/auditEntry';
import type { RequestAction } from '../../../roleRequests/tracking/storedRequest';
import type { IconName, Tone } from '../../../ui';
import { formatCount, formatDuration, joinCaptions } from '../../../ui/format';
import { describeReason, formatIdentifier, parseDetail } from './describeDetail';

interface EntryDisplay {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
}

const FAILURE_STYLE = { icon: 'dismissCircleFilled', tone: 'danger' } as const;

const REQUEST_NOUNS: Record<RequestAction, string> = {
  activate: 'Activation',
  deactivate: 'Deactivation',
  cancelRequest: 'Cancellation',
};

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}

function describePendingRequest(noun: string, detail: string): Omit<EntryDisplay, 'tone'> {
  switch (detail) {
    case 'awaitingApproval':
      return { title: 'Approval requested', icon: 'clockFilled' };
    case 'scheduled':
      return { title: `${noun} scheduled`, icon: 'calendarClockFilled' };
    case 'unconfirmed':
      return { title: `${noun} unconfirmed`, icon: 'questionCircleFilled' };
    default:
      return { title: `${noun} pending`, icon: 'hourglassHalfFilled' };
  }
}

function describeRequest(action: RequestAction, event: AuditEvent): EntryDisplay {
  const { result, detail, roleName, ticketNumber, durationMinutes } = event;
  const noun = REQUEST_NOUNS[action];
  if (result === 'failure') {
    const subtitle = joinCaptions([roleName, describeReason(detail)]);
    return { title: `${noun} failed`, subtitle, ...FAILURE_STYLE };
  }

  const subtitle = joinCaptions([roleName, ticketNumber]);
  if (result === 'pending') {
    return { ...describePendingRequest(noun, detail), subtitle, tone: 'warning' };
  }
  switch (action) {
    case 'activate': {
      const title = durationMinutes
        ? `Activated for ${formatDuration(durationMinutes)}`
        : 'Activated';
      return { title, subtitle, icon: 'flashFilled', tone: 'success' };
    }
    case 'deactivate':
      return { title: 'Deactivated', subtitle, icon: 'subtractCircleFilled', tone: 'brand' };
    case 'cancelRequest':
      return { title: 'Request cancelled', subtitle, icon: 'arrowUndoFilled', tone: 'brand' };
  }
}

function describeDeactivateAll({ result, detail }: AuditEvent): EntryDisplay {
  const subtitle = `${detail} ${detail.endsWith(' of 1') ? 'role' : 'roles'}`;
  return result === 'success'
    ? { title: 'Deactivated all', subtitle, icon: 'shieldDismissFilled', tone: 'brand' }
    : { title: 'Deactivate all incomplete', subtitle: `${subtitle} deactivated`, ...FAILURE_STYLE };
}

function describeUnlockFailure({ detail, roleName }: AuditEvent, methodName: string): EntryDisplay {
  const { code, qualifier } = parseDetail(detail);
  const title = `${methodName} ${code === 'itemMissing' ? 'unavailable' : code}`;
  switch (qualifier) {
    case 'unlock':
      return { title, subtitle: 'App stayed locked', ...FAILURE_STYLE };
    case 'auditLog':
      return { title, subtitle: 'Audit log stayed closed', ...FAILURE_STYLE };
    default:
      return { title, subtitle: joinCaptions([roleName, 'Nothing sent']), ...FAILURE_STYLE };
  }
}

function describeSecurityWarning({ detail }: AuditEvent): EntryDisplay {
  const style = { subtitle: 'Security warning', tone: 'danger' } as const;
  return detail === 'debugger'
    ? { title: 'Debugger detected', icon: 'bugFilled', ...style }
    : { title: 'Jailbreak detected', icon: 'shieldErrorFilled', ...style };
}

/** unlockMethodName is the phone's current method, because an entry does not record it. */
export function describeEntry(event: AuditEvent, unlockMethodName: string): EntryDisplay {
  const { action, result, detail, userPrincipalName } = event;
  const failure = { subtitle: describeReason(detail), ...FAILURE_STYLE };

  switch (action) {
    case 'activate':
    case 'deactivate':
    case 'cancelRequest':
      return describeRequest(action, event);
    case 'deactivateAll':
      return describeDeactivateAll(event);
    case 'unlockFail':
      return describeUnlockFailure(event, unlockMethodName);
    case 'securityWarning':
      return describeSecurityWarning(event);
    case 'signIn':
      return result === 'success'
        ? {
            title: 'Signed in',
            subtitle: userPrincipalName,
            icon: 'personKeyFilled',
            tone: 'brand',
          }
        : { title: 'Sign-in failed', ...failure };
    case 'signOut': {
      const subtitle = joinCaptions([
        userPrincipalName,
        detail !== 'user' && describeReason(detail),
      ]);
      return { title: 'Signed out', subtitle, icon: 'signOutFilled', tone: 'neutral' };
    }
    case 'screenshot': {
      const subtitle = formatIdentifier(detail);
      return { title: 'Screenshot taken', subtitle, icon: 'screenshotFilled', tone: 'warning' };
    }
    case 'recording': {
      const subtitle = detail === 'started' ? 'Content hidden' : 'Content no longer hidden';
      return {
        title: `Screen recording ${detail}`,
        subtitle,
        icon: 'recordFilled',
        tone: 'warning',
      };
    }
    case 'export': {
      const subtitle = formatEntryCount(event.entryCount ?? 0);
      return result === 'success'
        ? { title: 'Export requested', subtitle, icon: 'shareIosFilled', tone: 'brand' }
        : { title: 'Export not completed', ...failure };
    }
    case 'chainReset': {
      const subtitle = 'The app was reset or reinstalled';
      return { title: 'New log started', subtitle, icon: 'arrowResetFilled', tone: 'warning' };
    }
    default:
      // Only an altered entry has any other action.
      return { title: 'Unknown action', icon: 'questionCircleFilled', tone: 'neutral' };
  }
}
