import {
  buildInstance,
  EARLIER_INSTANCE,
  END_TIME_MS,
  ROLE,
} from '../../../test/roleRequests/builders';
import { fillMissingNames, normalizeRoleLists } from './roleLists';

function normalizeRows(rows) {
  return normalizeRoleLists({ eligibleRoles: [], activeRoles: [], readStartTimeMs: 0, ...rows });
}

test('a temporary direct and a permanent inherited eligibility merge as permanent and direct', () => {
  const eligibleRoles = [
    { role: ROLE, isInherited: false, eligibilityEndTimeMs: END_TIME_MS },
    { role: ROLE, isInherited: true },
  ];

  expect(normalizeRows({ eligibleRoles }).eligibleRoles).toEqual([
    { role: ROLE, isInherited: false },
  ]);
});

test('keeps the newer of two activated instances', () => {
  const activeRoles = [buildInstance(), EARLIER_INSTANCE];

  expect(normalizeRows({ activeRoles }).activeRoles).toEqual([buildInstance()]);
});

test('keeps an assignment beside an activation of the same role', () => {
  const activeRoles = [buildInstance(), buildInstance({ assignmentType: 'assigned' })];

  expect(normalizeRows({ activeRoles }).activeRoles).toEqual(activeRoles);
});

test.each([
  ['without a name takes that of its eligibility', 'Role reader', 'New name', 'New name'],
  ['without any name in its read keeps the cached one', 'Role reader', 'Role reader', 'Old name'],
  ['with a name replaces the cached one', 'New name', 'Role reader', 'New name'],
])('an active row %s', (_, activeName, eligibleName, expectedName) => {
  const buildRows = (displayName) => [{ role: { ...ROLE, displayName } }];

  const { activeRoles } = fillMissingNames(
    { eligibleRoles: buildRows(eligibleName), activeRoles: buildRows(activeName) },
    { eligibleRoles: buildRows('Old name'), activeRoles: [] },
  );

  expect(activeRoles[0].role.displayName).toBe(expectedName);
});
