import { useStore } from 'zustand';
import type { ActivationDetails } from '../../directory/roles';
import { useAppNavigation } from '../../navigation/stack';
import { waitForDelay } from '../../platform/clock';
import { listElevatedCards } from '../../roleRequests/cards/roleCards';
import type { CommandOutcome, RoleCommand } from '../../roleRequests/writing/roleCommand';
import { useAccountServices, useServices } from '../../session/serviceHooks';
import { useLockService } from '../lock/lockHooks';
import { useStepUpFailureToast } from '../lock/useStepUpFailureToast';
import { useReminderService } from '../reminders/reminderService';
import { getRolesViewStore, showActiveSegment } from '../roles/rolesViewStore';
import { discardDrafts, editDraft } from './activationDraft';
import { recordActivation } from './activationHistory';
import { capDuration, type ActivationTarget } from './planActivation';
import { useSheetStore } from './sheetStore';
import type { ActivationForm } from './useActivationForm';

export function useSubmitActivation(form: ActivationForm): {
  isVerifying: boolean;
  submitActivation: () => void;
} {
  const { intent, plan } = form;
  const roles = plan.targets.map(({ role }) => role);
  const navigation = useAppNavigation();
  const { clock, haptics } = useServices().platform;
  const account = useAccountServices();
  const { activationResults, writer, writePath } = account;
  const lockService = useLockService();
  const reminderService = useReminderService();
  const showStepUpFailure = useStepUpFailureToast();
  const sheetStore = useSheetStore();

  function buildCommand(target: ActivationTarget, formDetails: ActivationDetails): RoleCommand {
    const { action, role } = target;
    const details = {
      ...formDetails,
      durationMinutes: capDuration(target, formDetails.durationMinutes),
    };
    return action === 'activate'
      ? { action, role, details }
      : {
          action,
          role,
          details,
          isAppLocked: lockService.isLocked,
          scheduleWarning: reminderService.syncNotifications,
        };
  }

  function addPendingResults(details: ActivationDetails): void {
    // Another role's failed renewal stays on screen until the user has dealt with it.
    activationResults.removeResults(({ isRenewal }) => !isRenewal);
    for (const role of roles) {
      const progress = { state: 'sending' } as const;
      activationResults.addResult({ role, details, isRenewal: plan.isRenewal, progress });
    }
  }

  async function closeSheet(details: ActivationDetails): Promise<void> {
    // The transition renders synchronously. Waiting one turn lets the requests leave first.
    await waitForDelay(clock, 0);
    recordActivation(account, roles, details);
    discardDrafts(account, roles);
    showActiveSegment(account);
    // The route is gone if the session has already ended.
    if (navigation.getState().routeNames.includes('Roles')) {
      navigation.popTo('Roles');
    }
  }

  function handleOutcomes(outcomes: readonly CommandOutcome[], details: ActivationDetails): void {
    for (const { command, progress, wasStored } of outcomes) {
      // A stored request reports its own result.
      if (!wasStored) {
        activationResults.addResult({
          role: command.role,
          details,
          isRenewal: command.action === 'renew',
          progress,
        });
      }
    }
    if (outcomes.some(({ progress }) => progress.state !== 'failed')) {
      void reminderService.requestPermission();
      return;
    }
    // A submitted ticket number returns only through the result's own retry button.
    editDraft(account, intent, { ...form.values, ticketNumber: undefined });
    const isUnderActive = listElevatedCards(account.cardStore.getState()).some(({ role }) =>
      roles.some(({ key }) => key === role.key),
    );
    if (!isUnderActive && !intent.isRenewal) {
      getRolesViewStore(account).setState({ segment: 'eligible' });
    }
  }

  async function sendActivation(details: ActivationDetails): Promise<void> {
    sheetStore.setState({ submittedPlan: plan });
    if (plan.isRenewal) {
      // The warning that a renewal has failed is a notification.
      await reminderService.requestPermission();
    }
    let sheetClosure: Promise<void> | undefined;
    const result = await writePath.submitCommands({
      commands: plan.targets.map((target) => ({ writer, command: buildCommand(target, details) })),
      onVerified() {
        addPendingResults(details);
        sheetClosure = closeSheet(details);
      },
    });
    await sheetClosure;
    sheetStore.setState({ submittedPlan: undefined });
    if (result.status === 'notVerified') {
      showStepUpFailure(result.stepUpResult);
      return;
    }
    // A submission that was refused as a whole has had no prompt, so the sheet is still open.
    if (navigation.isFocused()) {
      navigation.popTo('Roles');
    }
    handleOutcomes(result.outcomes, details);
  }

  return {
    isVerifying: useStore(sheetStore).submittedPlan !== undefined,
    submitActivation() {
      const details = form.submitForm();
      if (!details) {
        haptics.playFeedback('error');
      } else if (!sheetStore.getState().submittedPlan) {
        void sendActivation(details);
      }
    },
  };
}
