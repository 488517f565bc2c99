import partition from 'lodash/partition';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useBatchedStore } from '../../../lib/useBatchedStore';
import { useAccountServices, useRoleCards } from '../../../session/serviceHooks';
import { useToaster } from '../../../ui';
import { buildResultToast, summarizeFailedResults } from './describeActivationResults';
import { FailurePanel } from './FailurePanel';
import { RenewalResult } from './RenewalResult';
import { isResultStale } from './resultRules';

/** A success is a toast. A failure stays above the list until it is dismissed or becomes stale. */
export function ActivationResults(): ReactElement {
  const { store, removeResults } = useAccountServices().activationResults;
  const { results } = useBatchedStore(store);
  const cards = useRoleCards();
  const { showToast } = useToaster();
  const [renewals, activations] = useMemo(() => {
    const currentResults = results.filter((result) => !isResultStale(result, cards));
    return partition(currentResults, ({ isRenewal }) => isRenewal);
  }, [cards, results]);

  useEffect(() => {
    removeResults((result) => results.includes(result) && isResultStale(result, cards));
  }, [cards, removeResults, results]);

  useEffect(() => {
    const areAllAccepted = activations.every(
      ({ progress: { state } }) => state === 'succeeded' || state === 'open',
    );
    if (activations.length > 0 && areAllAccepted) {
      showToast(buildResultToast(activations));
      removeResults((result) => activations.includes(result));
    }
  }, [activations, removeResults, showToast]);

  const haveAllFailed = activations.every(({ progress }) => progress.state === 'failed');
  return (
    <>
      {renewals.map((result) => (
        <RenewalResult key={result.role.key} result={result} />
      ))}
      {activations.some(({ progress }) => 'failure' in progress) && (
        <FailurePanel
          title={summarizeFailedResults(activations)}
          tone={haveAllFailed ? 'danger' : 'warning'}
          results={activations}
        />
      )}
    </>
  );
}
