import difference from 'lodash/difference';
import type { JsonStorage } from '../storage/jsonStorage';
import type { Organisation } from './organisation';
import type { Session, SessionController } from './sessionController';
import { getAccountKeyPrefix } from './tenantAccount';

/** The stored organisations, each with its session controller, and which one is selected. */
export interface OrganisationRegistry {
  listControllers(): SessionController[];
  listSessions(): Session[];
  /** Throws RangeError for an unknown organisationId. */
  getController(organisationId: string): SessionController;
  getCurrentId(): string | undefined;
  setCurrentId(organisationId: string): void;
  addOrganisation(organisation: Organisation): void;
  /** Signs out, and deletes the data of each account that no other organisation has used. */
  removeOrganisation(organisationId: string): void;
  saveOrganisations(): void;
}

interface StoredOrganisations {
  organisations?: readonly Organisation[];
  currentId?: string;
}

const ORGANISATIONS_KEY = 'organisations';

export function openOrganisationRegistry(
  storage: JsonStorage,
  createController: (organisation: Organisation) => SessionController,
): OrganisationRegistry {
  const controllersById = new Map<string, SessionController>();
  const stored = (storage.readValue(ORGANISATIONS_KEY) ?? {}) as StoredOrganisations;
  let currentId = stored.currentId;

  const listControllers = (): SessionController[] => [...controllersById.values()];
  const listSessions = (): Session[] => listControllers().map(({ getSession }) => getSession());

  function getController(organisationId: string): SessionController {
    const controller = controllersById.get(organisationId);
    if (!controller) {
      throw new RangeError(`Unknown organisation: organisationId=${organisationId}`);
    }
    return controller;
  }

  function addOrganisation(organisation: Organisation): void {
    controllersById.set(organisation.id, createController(organisation));
  }

  stored.organisations?.forEach(addOrganisation);

  return {
    listControllers,
    listSessions,
    getController,
    addOrganisation,
    getCurrentId: () => currentId,

    setCurrentId(organisationId) {
      currentId = organisationId;
    },

    removeOrganisation(organisationId) {
      const controller = getController(organisationId);
      const { accountKeys } = controller.getSession().organisation;
      controllersById.delete(organisationId);
      if (currentId === organisationId) {
        currentId = undefined;
      }
      controller.signOut('user');
      const keysInUse = listSessions().flatMap(({ organisation }) => organisation.accountKeys);
      for (const accountKey of difference(accountKeys, keysInUse)) {
        storage.deleteValues(getAccountKeyPrefix(accountKey));
      }
    },

    saveOrganisations() {
      const organisations = listSessions().map(({ organisation }) => organisation);
      storage.writeValue(ORGANISATIONS_KEY, { organisations, currentId });
    },
  };
}
