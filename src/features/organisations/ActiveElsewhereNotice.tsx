import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useSessionState } from '../../session/serviceHooks';
import { selectCurrentAccount } from '../../session/sessionState';
import { Notice, Touchable } from '../../ui';
import { formatCount } from '../../ui/format';
import { useOrganisationSummaries } from './useOrganisationSummaries';

/** Reports the roles of every account that is not on screen, so that a switch hides no privilege. */
export function ActiveElsewhereNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const currentAccount = selectCurrentAccount(useSessionState());
  const summaries = useOrganisationSummaries().filter(
    ({ accountServices, elevatedCount }) => accountServices !== currentAccount && elevatedCount > 0,
  );
  const [firstSummary] = summaries;
  if (!firstSummary) {
    return null;
  }
  const roleCountText = formatCount(sumBy(summaries, 'elevatedCount'), 'role');
  const locationText =
    summaries.length === 1 ? firstSummary.name : `${summaries.length} other organisations`;
  return (
    <Touchable onPress={() => navigation.navigate('Organisations')}>
      <Notice
        tone="warning"
        icon="building"
        message={`${roleCountText} active in ${locationText}`}
        hasChevron
      />
    </Touchable>
  );
}
