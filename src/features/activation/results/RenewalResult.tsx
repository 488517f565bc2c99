import { useEffect, type ReactElement } from 'react';
import type { ActivationResult } from '../../../roleRequests/writing/activationResults';
import { getRenewalState } from '../../../roleRequests/writing/renewalState';
import { useAccountServices, useRoleCards } from '../../../session/serviceHooks';
import { Notice, useToaster } from '../../../ui';
import { buildSuccessToast } from './describeActivationResults';
import { FailurePanel } from './FailurePanel';
import { useResultAnnouncement } from './useResultAnnouncement';

const PROGRESS_MESSAGES = {
  sending: 'Keep the app open and unlocked. This can take two minutes.',
  confirming: 'Microsoft has accepted the request. We’re checking that the role is active.',
};

function RenewalProgress({
  result,
  message,
}: {
  result: ActivationResult;
  message: string;
}): ReactElement {
  const title = `Renewing ${result.role.displayName}`;
  useResultAnnouncement([result], `${title}. ${message}`);
  return <Notice tone="brand" icon="arrowClockwise" title={title} message={message} />;
}

/** Says what a renewal means for the user's access, from its start to its result. */
export function RenewalResult({ result }: { result: ActivationResult }): ReactElement | null {
  const { removeResults } = useAccountServices().activationResults;
  const { showToast } = useToaster();
  const renewalState = getRenewalState(result, useRoleCards());
  const roleName = result.role.displayName;

  useEffect(() => {
    if (renewalState === 'renewed') {
      showToast(buildSuccessToast(`${roleName} renewed`));
      removeResults((other) => other === result);
    }
  }, [removeResults, renewalState, result, roleName, showToast]);

  switch (renewalState) {
    case 'renewed':
      return null;
    case 'sending':
    case 'confirming':
      return <RenewalProgress result={result} message={PROGRESS_MESSAGES[renewalState]} />;
    case 'unchanged':
      return (
        <FailurePanel
          title="Not renewed. The role is still active."
          tone="warning"
          results={[result]}
        />
      );
    case 'inactive':
    case 'unknown':
      return (
        <FailurePanel
          title={`${roleName} ${renewalState === 'inactive' ? 'is no longer' : 'may no longer be'} active`}
          tone="danger"
          results={[result]}
          isAccessLost
        />
      );
  }
}
