import { defineRouteStore } from '../../navigation/routeStore';
import type { ActivationPlan } from './planActivation';

interface SheetState {
  showsErrors: boolean;
  /** Set during a submission, so that the sheet keeps showing the roles that are being confirmed. */
  submittedPlan?: ActivationPlan;
}

export const useSheetStore = defineRouteStore<SheetState>({ showsErrors: false });
