import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useSessionState } from '../../session/serviceHooks';
import { selectCurrentAccount } from '../../session/sessionState';
import { Notice, Touchable } from '../../ui';
import { formatCount, formatList } from '../../ui/format';
import { countPrivileges } from './countPrivileges';
import { useOrganisationSummaries } from './useOrganisationSummaries';

/** Reports the roles of every account that is not on screen, so that a switch hides no privilege. */
export function ActiveElsewhereNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const currentAccount = selectCurrentAccount(useSessionState());
  const summaries = useOrganisationSummaries().filter(
    ({ accountServices, elevatedCards }) =>
      accountServices !== currentAccount && elevatedCards.length > 0,
  );
  const [firstSummary] = summaries;
  if (!firstSummary) {
    return null;
  }
  const countTexts = countPrivileges(summaries.flatMap(({ elevatedCards }) => elevatedCards)).map(
    ({ status, roleCount }) => `${formatCount(roleCount, 'role')} ${status}`,
  );
  // On Sign-in, the count includes the organisation whose session has ended.
  const organisationsText = currentAccount ? 'other organisations' : 'organisations';
  const locationText =
    summaries.length === 1 ? firstSummary.name : `${summaries.length} ${organisationsText}`;
  return (
    <Touchable onPress={() => navigation.navigate('Organisations')}>
      <Notice
        tone="warning"
        icon="building"
        message={`${formatList(countTexts)} in ${locationText}`}
        hasChevron
      />
    </Touchable>
  );
}
