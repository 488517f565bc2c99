import { useIsFocused } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { LayoutAnimation } from 'react-native';
import type { RoleCards } from '../../roleRequests/cards/roleCards';
import { useAccountServices } from '../../session/serviceHooks';
import { ReduceMotionContext } from '../../ui';

const CARD_GROUPS: readonly (keyof RoleCards)[] = ['eligible', 'activated', 'requests', 'assigned'];

/**
 * A layout animation applies to the whole next commit. It has no `delete` step, because that would
 * also keep content on screen that the lock has just removed.
 */
const CARD_ANIMATION = {
  duration: 300,
  create: { type: 'easeInEaseOut', property: 'opacity' },
  update: { type: 'easeInEaseOut' },
} as const;

/** Fades a new card in, and slides the other cards when one is added or removed. */
export function useCardAnimation(): void {
  const { cardStore } = useAccountServices();
  const isMotionReduced = use(ReduceMotionContext);
  const isAnimated = useIsFocused() && !isMotionReduced;

  useEffect(
    () =>
      cardStore.subscribe((cards, previousCards) => {
        const hasCountChanged = CARD_GROUPS.some(
          (group) => cards[group].length !== previousCards[group].length,
        );
        if (hasCountChanged && isAnimated) {
          LayoutAnimation.configureNext(CARD_ANIMATION);
        }
      }),
    [cardStore, isAnimated],
  );
}
