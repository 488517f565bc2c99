import { use, useEffect } from 'react';
import { LayoutAnimation } from 'react-native';
import type { RoleCards } from '../../roleRequests/cards/roleCards';
import { useAccountServices } from '../../session/serviceHooks';
import { ReduceMotionContext } from '../../ui';

const CARD_GROUPS: readonly (keyof RoleCards)[] = ['eligible', 'activated', 'requests', 'assigned'];

/** Fades cards in and out, and slides their neighbours, when a card is added or removed. */
export function useCardAnimation(): void {
  const { cardStore } = useAccountServices();
  const isMotionReduced = use(ReduceMotionContext);

  useEffect(
    () =>
      cardStore.subscribe((cards, previousCards) => {
        const hasCountChanged = CARD_GROUPS.some(
          (group) => cards[group].length !== previousCards[group].length,
        );
        if (hasCountChanged && !isMotionReduced) {
          LayoutAnimation.configureNext(LayoutAnimation.Presets.easeInEaseOut);
        }
      }),
    [cardStore, isMotionReduced],
  );
}
