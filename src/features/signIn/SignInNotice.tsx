import type { ReactElement } from 'react';
import type { AuthFailure, AuthFailureCode } from '../../auth/authError';
import { useAppNavigation } from '../../navigation/stack';
import { Notice, TextLink, useAnnouncement, type NoticeProps } from '../../ui';
import { describeAuthFailure } from '../errors/describeAuthFailure';

interface SignInNoticeProps {
  failure: AuthFailure;
  usesRegisteredPermissions: boolean;
}

/** Every other code is a refusal, and is shown as danger. */
const APPEARANCES: Partial<Record<AuthFailureCode, Pick<NoticeProps, 'tone' | 'icon'>>> = {
  cancelled: { tone: 'brand' },
  sessionExpired: { tone: 'brand' },
  configurationChanged: { tone: 'brand' },
  credentialsRemoved: { tone: 'brand' },
  offline: { tone: 'warning', icon: 'cloudOff' },
  passcodeRequired: { tone: 'warning', icon: 'dialpad' },
};

/** Registration errors stay on Microsoft's page, so the app sees only a cancellation. */
const REGISTRATION_CODES: readonly AuthFailureCode[] = ['cancelled', 'wrongRegistration'];

export function SignInNotice({
  failure,
  usesRegisteredPermissions,
}: SignInNoticeProps): ReactElement {
  const navigation = useAppNavigation();
  const appearance = APPEARANCES[failure.code];
  const description = describeAuthFailure(failure);
  // Notice itself announces only the danger tone.
  useAnnouncement(appearance && description.title);

  return (
    <Notice tone="danger" {...appearance} {...description}>
      {REGISTRATION_CODES.includes(failure.code) && (
        <TextLink
          label="How to register the app"
          onPress={() => navigation.navigate('RegistrationHelp', { usesRegisteredPermissions })}
        />
      )}
    </Notice>
  );
}
