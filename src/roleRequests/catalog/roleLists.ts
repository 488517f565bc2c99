import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import {
  getFallbackName,
  type ActiveRole,
  type EligibleRole,
  type Role,
  type RoleKind,
} from '../../directory/roles';

/** Keys with this prefix are deleted at sign-out. */
export const CACHE_KEY_PREFIX = 'cache/';

/** Graph's lists for one kind of role, without duplicates and sorted by name. */
export interface RoleLists {
  eligibleRoles: readonly EligibleRole[];
  /** At most one activated and one assigned row for each role. */
  activeRoles: readonly ActiveRole[];
  /** Server time. The lists may lack any write made after it. */
  readStartTimeMs: number;
}

export type RoleListsByKind = Partial<Record<RoleKind, RoleLists>>;

function sortByName<Row extends { role: Role }>(rows: readonly Row[]): Row[] {
  return sortBy(rows, [({ role }) => role.displayName.toLowerCase(), ({ role }) => role.key]);
}

/** Keeps, for each role, the row with the highest rank. */
function mergeRows<Row extends { role: Role; isInherited: boolean }>(
  rows: readonly Row[],
  getRank: (row: Row) => number,
): Row[] {
  return Object.values(groupBy(rows, ({ role }) => role.key)).flatMap((duplicateRows) => {
    const row = maxBy(duplicateRows, getRank);
    return row
      ? { ...row, isInherited: duplicateRows.every(({ isInherited }) => isInherited) }
      : [];
  });
}

/** Graph returns one row for each path, direct or through a group, by which a role is held. */
export function normalizeRoleLists(lists: RoleLists): RoleLists {
  const { activated = [], assigned = [] } = groupBy(lists.activeRoles, 'assignmentType');
  return {
    eligibleRoles: sortByName(
      mergeRows(lists.eligibleRoles, (row) => row.eligibilityEndTimeMs ?? Infinity),
    ),
    activeRoles: sortByName([
      ...mergeRows(activated, (row) => row.startTimeMs ?? 0),
      ...mergeRows(assigned, (row) => row.endTimeMs ?? Infinity),
    ]),
    readStartTimeMs: lists.readStartTimeMs,
  };
}

export function listRoles(lists: RoleLists | undefined): Role[] {
  const { eligibleRoles = [], activeRoles = [] } = lists ?? {};
  return [...eligibleRoles, ...activeRoles].map(({ role }) => role);
}

/** Graph sometimes ignores `$expand=group`, so a row without a name takes it from another row. */
export function fillMissingNames(lists: RoleLists, cachedLists: RoleLists | undefined): RoleLists {
  const namesByRoleKey = new Map(
    [...listRoles(cachedLists), ...listRoles(lists)]
      .filter(({ displayName, target }) => displayName !== getFallbackName(target))
      .map(({ key, displayName }) => [key, displayName]),
  );

  function fillName<Row extends { role: Role }>(row: Row): Row {
    const { role } = row;
    const displayName = namesByRoleKey.get(role.key) ?? role.displayName;
    return displayName === role.displayName ? row : { ...row, role: { ...role, displayName } };
  }

  return {
    ...lists,
    eligibleRoles: lists.eligibleRoles.map(fillName),
    activeRoles: lists.activeRoles.map(fillName),
  };
}

export function findActivatedInstance(
  activeRoles: readonly ActiveRole[],
  roleKey: string,
): ActiveRole | undefined {
  return activeRoles.find(
    ({ role, assignmentType }) => role.key === roleKey && assignmentType === 'activated',
  );
}
