import groupBy from 'lodash/groupBy';
import { useBatchedStore } from '../../lib/useBatchedStore';
import { defineRouteStore } from '../../navigation/routeStore';
import { buildDropCommand } from '../../roleRequests/writing/roleCommand';
import { useStepUpFailureToast } from '../lock/useStepUpFailureToast';
import { isDropped, type DeactivationItem } from './deactivationItems';

interface DeactivationState {
  phase: 'confirming' | 'verifying' | 'sending' | 'finished';
  /** Empty while confirming. Each item gains its outcome as its response arrives. */
  items: readonly DeactivationItem[];
}

interface DeactivationOptions {
  isDeactivateAll: boolean;
  /** Replaces the results when every item was dropped and recorded. */
  onAllDropped?: () => void;
}

export interface Deactivation extends DeactivationState {
  startDeactivation(items: readonly DeactivationItem[], options: DeactivationOptions): void;
}

const useDeactivationStore = defineRouteStore<DeactivationState>({
  phase: 'confirming',
  items: [],
});

/** Each role has an entry of its own. This adds one summary for each account. */
function auditDeactivateAll(items: readonly DeactivationItem[]): void {
  for (const accountItems of Object.values(groupBy(items, (item) => item.account.account.key))) {
    const droppedCount = accountItems.filter(isDropped).length;
    void accountItems[0]?.account.writer.auditWriter.appendEvent({
      action: 'deactivateAll',
      result: droppedCount === accountItems.length ? 'success' : 'failure',
      detail: `${droppedCount} of ${accountItems.length}`,
    });
  }
}

export function useDeactivation(): Deactivation {
  const store = useDeactivationStore();
  const showStepUpFailure = useStepUpFailureToast();

  async function runDeactivation(
    items: readonly DeactivationItem[],
    options: DeactivationOptions,
  ): Promise<void> {
    store.setState({ phase: 'verifying' });
    // Real accounts share one write path, and so one prompt.
    const result = await items[0]?.account.writePath.submitCommands({
      commands: items.map(({ account, card }) => ({
        writer: account.writer,
        command: buildDropCommand(card),
      })),
      onVerified: () => store.setState({ phase: 'sending', items }),
      onOutcome: (outcome, outcomeIndex) =>
        store.setState((state) => ({
          items: state.items.map((item, index) =>
            index === outcomeIndex ? { ...item, outcome } : item,
          ),
        })),
    });
    if (result?.status === 'notVerified') {
      store.setState({ phase: 'confirming' });
      showStepUpFailure(result.stepUpResult);
      return;
    }

    const finishedItems = items.map((item, index) => ({
      ...item,
      outcome: result?.outcomes[index],
    }));
    if (options.isDeactivateAll) {
      auditDeactivateAll(finishedItems);
    }
    if (
      options.onAllDropped &&
      finishedItems.every((item) => isDropped(item) && item.outcome?.wasStored)
    ) {
      options.onAllDropped();
    } else {
      store.setState({ phase: 'finished', items: finishedItems });
    }
  }

  return {
    ...useBatchedStore(store),
    startDeactivation(items, options) {
      if (store.getState().phase === 'confirming') {
        void runDeactivation(items, options);
      }
    },
  };
}
