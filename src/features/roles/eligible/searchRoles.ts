import deburr from 'lodash/deburr';
import { memoizeByOwner } from '../../../lib/memoizeByOwner';
import type { RoleCard } from '../../../roleRequests/cards/roleCards';
import { describeScope } from '../../roleDisplay/describeRole';

/** deburr removes combining marks and maps letters such as ø and ß, which do not decompose. */
function normalizeText(text: string): string {
  // Upper case has one form of Greek sigma. The iOS keyboard turns ' into ’ as it is typed.
  return deburr(text.normalize('NFKD')).toUpperCase().replace(/[‘’]/g, "'");
}

const getSearchableText = memoizeByOwner((card: RoleCard) =>
  normalizeText(`${card.role.displayName} ${describeScope(card)}`),
);

/** Returns the cards whose role and scope names contain every word of searchText. */
export function searchRoles<Card extends RoleCard>(
  cards: readonly Card[],
  searchText: string,
): readonly Card[] {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  return cards.filter((card) => words.every((word) => getSearchableText(card).includes(word)));
}
