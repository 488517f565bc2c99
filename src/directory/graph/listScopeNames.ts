import Joi from 'joi';
import pLimit from 'p-limit';
import type { ScopeNamesById } from '../directoryApi';
import { ignoreQueryRefusal } from '../directoryError';
import { getDirectoryScope, type DirectoryRoleTarget } from '../roles';
import type { GraphClient } from './graphClient';
import { createParser, NAMED_OBJECT, OPTIONAL_TEXT, parseValidRows } from './graphSchemas';
import { appendQuery, buildCurrentUserPath } from './odata';
import { PIM_RESOURCES } from './pimResources';

interface ScopeRow {
  directoryScopeId?: string;
  directoryScope?: { displayName?: string };
}

const MAX_CONCURRENT_READS = 4;

const COLLECTION_PATHS = {
  administrativeUnit: '/directory/administrativeUnits',
  application: '/applications',
};

const parseNamedObject = createParser(NAMED_OBJECT);
const parseScopeRow = createParser(
  Joi.object<ScopeRow>({ directoryScopeId: OPTIONAL_TEXT, directoryScope: NAMED_OBJECT }),
);

async function readExpandedScopes(graphClient: GraphClient): Promise<ScopeRow[]> {
  const { eligibilityPath } = PIM_RESOURCES.directoryRole;
  const path = buildCurrentUserPath(eligibilityPath, { $expand: 'directoryScope' });
  return parseValidRows(await graphClient.listRows(path), parseScopeRow);
}

async function readScopeObject(
  graphClient: GraphClient,
  target: DirectoryRoleTarget,
): Promise<ScopeRow[]> {
  const scope = getDirectoryScope(target);
  if (scope.type !== 'administrativeUnit' && scope.type !== 'application') {
    return [];
  }
  const path = `${COLLECTION_PATHS[scope.type]}/${scope.id}`;
  const body = await graphClient.getResource(appendQuery(path, { $select: 'displayName' }));
  return [{ directoryScopeId: target.directoryScopeId, directoryScope: parseNamedObject(body) }];
}

function collectNames(rows: readonly ScopeRow[]): ScopeNamesById {
  const names: Record<string, string> = {};
  for (const { directoryScopeId = '/', directoryScope } of rows) {
    if (directoryScopeId !== '/' && directoryScope?.displayName !== undefined) {
      names[directoryScopeId] = directoryScope.displayName;
    }
  }
  return names;
}

/**
 * Some tenants refuse `$expand=directoryScope`, and reading a scope's object needs an optional
 * permission, so the second method covers what the first did not name.
 */
export async function listScopeNames(
  graphClient: GraphClient,
  targets: readonly DirectoryRoleTarget[],
): Promise<ScopeNamesById> {
  const expandedNames = collectNames(
    await readExpandedScopes(graphClient).catch(ignoreQueryRefusal),
  );
  const limitConcurrency = pLimit(MAX_CONCURRENT_READS);
  const objectRows = await Promise.all(
    targets
      .filter(({ directoryScopeId = '/' }) => !(directoryScopeId in expandedNames))
      .map((target) =>
        limitConcurrency(readScopeObject, graphClient, target).catch(ignoreQueryRefusal),
      ),
  );
  return { ...expandedNames, ...collectNames(objectRows.flat()) };
}
