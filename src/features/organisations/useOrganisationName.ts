import { DEMO_ORGANISATION_NAME } from '../../demo/demoRoles';
import { getOrganisationName } from '../../session/organisation';
import { useSessionState } from '../../session/serviceHooks';

/** Returns the name of the organisation on screen. */
export function useOrganisationName(): string {
  const { currentSession, demoSession } = useSessionState();
  return currentSession && !demoSession
    ? getOrganisationName(currentSession.organisation)
    : DEMO_ORGANISATION_NAME;
}
