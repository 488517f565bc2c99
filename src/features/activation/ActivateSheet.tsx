import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Role } from '../../directory/roles';
import { MS_PER_MINUTE } from '../../lib/time';
import type { ScreenProps } from '../../navigation/stack';
import { useAccountServices } from '../../session/serviceHooks';
import { Button, IconButton, IconTile, Notice, Sheet } from '../../ui';
import { formatCount, formatDayAndTime, formatDuration, joinCaptions } from '../../ui/format';
import { OFFLINE_TEXT } from '../errors/errorText';
import { useUnlockMethod } from '../lock/useUnlockMethod';
import { useOrganisationName } from '../organisations/useOrganisationName';
import { useOpenPresetEditor } from '../presets/presetDraft';
import { describeScopeBriefly } from '../roleDisplay/describeRole';
import { RoleTile } from '../roleDisplay/RoleTile';
import { useTickedValue } from '../roleDisplay/useTickedValue';
import { getFavouriteStore, toggleFavourite } from '../roles/eligible/favourites';
import { useListStatus } from '../roles/useListStatus';
import { ActivationNotices } from './ActivationNotices';
import { DurationField } from './fields/DurationField';
import { JustificationField } from './fields/JustificationField';
import { TicketFields } from './fields/TicketFields';
import { PlannedRoleList } from './PlannedRoleList';
import { useActivationForm, type ActivationForm } from './useActivationForm';
import { useSubmitActivation } from './useSubmitActivation';

function FavouriteButton({ role }: { role: Role }): ReactElement {
  const account = useAccountServices();
  const isFavourite = useStore(getFavouriteStore(account)).roleKeys.includes(role.key);
  return (
    <IconButton
      icon={isFavourite ? 'starFilled' : 'star'}
      iconSize={22}
      color={isFavourite ? 'brandText' : 'textSecondary'}
      accessibilityLabel={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      onPress={() => toggleFavourite(account, role.key)}
    />
  );
}

function ActivationFields({ form }: { form: ActivationForm }): ReactElement {
  const { plan, values, errors, fieldFocus, updateValues } = form;
  const { maxDurationMinutes } = plan.limits;
  const endTimeText = useTickedValue((nowMs) =>
    formatDayAndTime(nowMs + values.durationMinutes * MS_PER_MINUTE, nowMs),
  );
  const startsOnApproval = plan.targets.every(({ policy }) => policy?.requiresApproval);
  return (
    <>
      <DurationField
        durationMinutes={values.durationMinutes}
        maxDurationMinutes={maxDurationMinutes}
        hint={plan.isLimitKnown ? `Up to ${formatDuration(maxDurationMinutes)}` : 'Limit unknown'}
        caption={startsOnApproval ? 'From approval' : `Until ${endTimeText}`}
        error={errors.durationMinutes}
        onChange={(durationMinutes) => updateValues({ durationMinutes })}
      />
      <JustificationField
        ref={fieldFocus.registerField('justification')}
        value={values.justification}
        error={errors.justification}
        onChange={(justification) => updateValues({ justification })}
      />
      <TicketFields form={form} />
    </>
  );
}

export function ActivateSheet({ navigation }: ScreenProps<'Activate'>): ReactElement {
  const form = useActivationForm();
  const { intent, plan, values } = form;
  const { isVerifying, submitActivation } = useSubmitActivation(form);
  const openPresetEditor = useOpenPresetEditor();
  const { isOffline } = useListStatus();
  const organisationName = useOrganisationName();
  const unlockMethod = useUnlockMethod();

  const { roles, presetName } = intent;
  const soleTarget = roles.length === 1 && presetName === undefined ? plan.targets[0] : undefined;
  const roleCountText = formatCount(roles.length, 'role');
  const verb = plan.isRenewal ? 'Renew' : 'Activate';
  const hasTargets = plan.targets.length > 0;

  return (
    <Sheet
      background="surface"
      title={soleTarget?.role.displayName ?? presetName ?? roleCountText}
      subtitle={joinCaptions([
        soleTarget && describeScopeBriefly(soleTarget),
        presetName && roleCountText,
        organisationName,
      ])}
      leading={
        soleTarget ? (
          <RoleTile role={soleTarget.role} />
        ) : (
          <IconTile icon="flashFilled" tint="brand" />
        )
      }
      action={soleTarget && <FavouriteButton role={soleTarget.role} />}
      buttons={
        <Button
          label={
            hasTargets && !soleTarget ? `${verb} ${formatCount(plan.targets.length, 'role')}` : verb
          }
          icon={unlockMethod.icon}
          isBusy={isVerifying}
          isDisabled={isOffline || !hasTargets}
          onPress={submitActivation}
        />
      }
      onClose={navigation.goBack}
    >
      {isOffline && <Notice tone="warning" icon="cloudOff" {...OFFLINE_TEXT} />}
      {!soleTarget && <PlannedRoleList plan={plan} durationMinutes={values.durationMinutes} />}
      <ActivationNotices plan={plan} listsRoles={!soleTarget} />
      {hasTargets && <ActivationFields form={form} />}
      {hasTargets && presetName === undefined && !intent.isRenewal && (
        <Button
          label="Save as preset"
          icon="flash"
          size="medium"
          appearance="plain"
          onPress={() =>
            openPresetEditor({
              name: '',
              roles,
              durationMinutes: values.durationMinutes,
              justification: values.justification,
            })
          }
        />
      )}
    </Sheet>
  );
}
