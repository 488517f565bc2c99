import type { ReactElement } from 'react';
import type { DirectoryFailure } from '../../directory/directoryError';
import {
  Button,
  ErrorDetails,
  Notice,
  StatusMessage,
  TextLink,
  useAnnouncement,
  type StatusMessageProps,
} from '../../ui';
import { describeRequestFailure } from '../errors/describeRequestFailure';
import { useReadRecovery } from './useReadRecovery';

const APPEARANCES: Partial<
  Record<DirectoryFailure['code'], Pick<StatusMessageProps, 'icon' | 'tint'>>
> = {
  offline: { icon: 'cloudOffFilled', tint: 'warning' },
  missingLicence: { icon: 'certificateFilled', tint: 'warning' },
  missingConsent: { icon: 'keyFilled', tint: 'warning' },
  claimsChallenge: { icon: 'personKeyFilled', tint: 'brand' },
  untrustedNetwork: { icon: 'shieldErrorFilled', tint: 'danger' },
};

/** Takes the place of the lists when there is no cache to show. */
export function ListFailureMessage({ failure }: { failure: DirectoryFailure }): ReactElement {
  const { title, message, details } = describeRequestFailure(failure);
  useAnnouncement(title);
  return (
    <StatusMessage
      icon="errorCircleFilled"
      tint="danger"
      {...APPEARANCES[failure.code]}
      title={title}
      message={message}
    >
      <Button {...useReadRecovery(failure)} />
      <ErrorDetails details={details} isCentered />
    </StatusMessage>
  );
}

interface ListFailureNoticeProps {
  failure: DirectoryFailure;
  /** Says which list is affected. */
  consequence: string;
}

/** Sits above a list that is shown from the cache. */
export function ListFailureNotice({ failure, consequence }: ListFailureNoticeProps): ReactElement {
  const { title, message, details } = describeRequestFailure(failure);
  const { label, isBusy, onPress } = useReadRecovery(failure);
  return (
    <Notice tone="danger" title={title} message={`${consequence} ${message}`} details={details}>
      {!isBusy && <TextLink label={label} color="danger" onPress={onPress} />}
    </Notice>
  );
}
