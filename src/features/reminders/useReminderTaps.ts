import { StackActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Routes } from '../../navigation/routes';
import { useServices } from '../../session/serviceHooks';
import { selectCurrentAccount } from '../../session/sessionState';
import { showActiveSegment } from '../roles/rolesViewStore';
import { useReminderService } from './reminderService';

/** Opens Active for the organisation of a tapped reminder. The lock still covers it. */
export function useReminderTaps(navigationRef: NavigationContainerRefWithCurrent<Routes>): void {
  const { sessionManager } = useServices();
  const { subscribeToTaps } = useReminderService();

  useEffect(
    () =>
      subscribeToTaps((organisationId) => {
        if (navigationRef.isReady() && navigationRef.canGoBack()) {
          navigationRef.dispatch(StackActions.popToTop());
        }
        const session = sessionManager.store
          .getState()
          .sessions.find(({ organisation }) => organisation.id === organisationId);
        if (session) {
          sessionManager.switchOrganisation(session.organisation.id);
        }
        const account = selectCurrentAccount(sessionManager.store.getState());
        if (account) {
          showActiveSegment(account);
        }
      }),
    [navigationRef, sessionManager, subscribeToTaps],
  );
}
