import defaults from 'lodash/defaults';
import max from 'lodash/max';
import { useStore } from 'zustand';
import type { ActivationDetails } from '../../directory/roles';
import {
  DEFAULT_DURATION_MINUTES,
  validateActivation,
  type ActivationErrors,
} from '../../roleRequests/writing/activationRules';
import { useAccountServices, useRoleCards } from '../../session/serviceHooks';
import { useFieldFocus, type FieldFocus } from '../../ui';
import { formatDuration } from '../../ui/format';
import {
  editDraft,
  findDraft,
  getActivationDraftStore,
  type ActivationIntent,
} from './activationDraft';
import { getActivationHistoryStore, type ActivationHistory } from './activationHistory';
import { planActivation, type ActivationPlan } from './planActivation';
import { useSheetStore } from './sheetStore';

export interface ActivationForm {
  intent: ActivationIntent;
  plan: ActivationPlan;
  values: Required<ActivationDetails>;
  errors: ActivationErrors;
  fieldFocus: FieldFocus<keyof ActivationDetails>;
  updateValues(changes: Partial<ActivationDetails>): void;
  /** Returns the normalized details, or shows the errors and returns undefined. */
  submitForm(): ActivationDetails | undefined;
}

function getRememberedValues(
  { roles }: ActivationIntent,
  history: ActivationHistory,
): Required<ActivationDetails> {
  return {
    durationMinutes:
      max(roles.map(({ key }) => history.durationsByRoleKey[key])) ?? DEFAULT_DURATION_MINUTES,
    justification: '',
    ticketNumber: '',
    ticketSystem: history.ticketSystem ?? '',
  };
}

function describeDurationRefusal(
  { refusedDurationMinutes }: ActivationIntent,
  durationMinutes: number,
  { limits }: ActivationPlan,
): string | undefined {
  if (refusedDurationMinutes === undefined) {
    return undefined;
  }
  const refusalText = `Microsoft refused ${formatDuration(refusedDurationMinutes)}.`;
  if (durationMinutes >= refusedDurationMinutes) {
    return `${refusalText} Choose a shorter duration.`;
  }
  // The reloaded policy has shortened the value, which the user must not overlook.
  return durationMinutes === limits.maxDurationMinutes
    ? `${refusalText} The limit is ${formatDuration(durationMinutes)}.`
    : undefined;
}

export function useActivationForm(): ActivationForm {
  const account = useAccountServices();
  const sheetStore = useSheetStore();
  const { showsErrors, submittedPlan } = useStore(sheetStore);
  const { intent, drafts } = useStore(getActivationDraftStore(account));
  const history = useStore(getActivationHistoryStore(account));
  const cards = useRoleCards();
  const fieldFocus = useFieldFocus<keyof ActivationDetails>();
  const plan = submittedPlan ?? planActivation(intent, cards);

  const values = defaults(
    {},
    findDraft({ intent, drafts })?.edits,
    intent.initialValues,
    getRememberedValues(intent, history),
  );
  values.durationMinutes = Math.min(values.durationMinutes, plan.limits.maxDurationMinutes);
  const validation = validateActivation(values, plan.limits);

  return {
    intent,
    plan,
    values,
    errors: {
      durationMinutes: describeDurationRefusal(intent, values.durationMinutes, plan),
      ...(showsErrors && validation.errors),
    },
    fieldFocus,
    updateValues: (changes) => editDraft(account, intent, changes),

    submitForm() {
      sheetStore.setState({ showsErrors: true });
      const { details, errors } = validation;
      if (!details) {
        fieldFocus.focusFirstInvalidField(errors);
        return undefined;
      }
      // The remembered ticket system means nothing without a number.
      return { ...details, ticketSystem: details.ticketNumber && details.ticketSystem };
    },
  };
}
