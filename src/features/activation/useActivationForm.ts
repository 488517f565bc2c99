import defaults from 'lodash/defaults';
import max from 'lodash/max';
import { useStore } from 'zustand';
import type { ActivationDetails } from '../../directory/roles';
import { defineRouteStore } from '../../navigation/routeStore';
import {
  DEFAULT_DURATION_MINUTES,
  validateActivation,
  type ActivationErrors,
} from '../../roleRequests/writing/activationRules';
import { useAccountServices, useRoleCards } from '../../session/serviceHooks';
import { formatDuration } from '../../ui/format';
import {
  editDraft,
  findDraft,
  getActivationDraftStore,
  type ActivationIntent,
} from './activationDraft';
import { getActivationHistoryStore, type ActivationHistory } from './activationHistory';
import { planActivation, type ActivationPlan } from './planActivation';

export interface ActivationForm {
  intent: ActivationIntent;
  plan: ActivationPlan;
  values: Required<ActivationDetails>;
  errors: ActivationErrors;
  updateValues(changes: Partial<ActivationDetails>): void;
  /** Returns the normalized details, or shows the errors and returns undefined. */
  submitForm(): ActivationDetails | undefined;
}

const useFormStore = defineRouteStore({ showsErrors: false });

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

export function useActivationForm(): ActivationForm {
  const account = useAccountServices();
  const formStore = useFormStore();
  const { showsErrors } = useStore(formStore);
  const { intent, drafts } = useStore(getActivationDraftStore(account));
  const history = useStore(getActivationHistoryStore(account));
  const plan = planActivation(intent, useRoleCards());

  const values = defaults(
    {},
    findDraft({ intent, drafts })?.edits,
    intent.initialValues,
    getRememberedValues(intent, history),
  );
  values.durationMinutes = Math.min(values.durationMinutes, plan.limits.maxDurationMinutes);
  const validation = validateActivation(values, plan.limits);
  const { refusedDurationMinutes = Infinity } = intent;

  return {
    intent,
    plan,
    values,
    errors: {
      ...(values.durationMinutes >= refusedDurationMinutes && {
        durationMinutes: `Microsoft refused ${formatDuration(refusedDurationMinutes)}. Choose a shorter duration.`,
      }),
      ...(showsErrors && validation.errors),
    },
    updateValues: (changes) => editDraft(account, intent, changes),

    submitForm() {
      formStore.setState({ showsErrors: true });
      const { details } = validation;
      // The remembered ticket system means nothing without a number.
      return details && { ...details, ticketSystem: details.ticketNumber && details.ticketSystem };
    },
  };
}
