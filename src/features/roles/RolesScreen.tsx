import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccountServices } from '../../session/serviceHooks';
import { Screen, ScrollContent } from '../../ui';
import { ActiveElsewhereNotice } from '../organisations/ActiveElsewhereNotice';
import { ActiveList } from './active/ActiveList';
import { EligibleList } from './eligible/EligibleList';
import { ListFailureMessage } from './ListFailure';
import { LoadingSkeleton } from './LoadingSkeleton';
import { OfflineBanner } from './OfflineBanner';
import { RolesHeader } from './RolesHeader';
import { RolesToolbar } from './RolesToolbar';
import { getRolesViewStore } from './rolesViewStore';
import { useCardAnimation } from './useCardAnimation';
import { useListStatus } from './useListStatus';

export function RolesScreen(): ReactElement {
  const segment = useStore(getRolesViewStore(useAccountServices()), (view) => view.segment);
  const { refreshTimeMs, failure, isOffline } = useListStatus();
  useCardAnimation();

  if (refreshTimeMs === undefined) {
    return (
      <Screen header={<RolesHeader />}>
        <ScrollContent>
          <ActiveElsewhereNotice />
          {failure ? <ListFailureMessage failure={failure} /> : <LoadingSkeleton />}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      header={<RolesHeader />}
      footer={<RolesToolbar refreshTimeMs={refreshTimeMs} isOffline={isOffline} />}
    >
      {isOffline && <OfflineBanner refreshTimeMs={refreshTimeMs} />}
      {segment === 'active' ? (
        <ActiveList isOffline={isOffline} />
      ) : (
        <EligibleList isOffline={isOffline} />
      )}
    </Screen>
  );
}
