import { searchRoles } from './searchRoles';

function buildCard(displayName, scopeName) {
  const directoryScopeId = scopeName ? '/administrativeUnits/unit' : '/';
  const target = { kind: 'directoryRole', roleDefinitionId: displayName, directoryScopeId };
  return { role: { key: displayName, displayName, target }, scopeName };
}

test.each([
  ['EXCHANGE', 'Exchange Administrator', undefined],
  ['  admin   exch ', 'Exchange Administrator', undefined],
  ['user sales', 'User Administrator', 'EMEA Sales'],
  ['zurich', 'User Administrator', 'Zürich'],
  ['Zu\u0308rich', 'User Administrator', 'Zurich'],
  ['tromso', 'User Administrator', 'Tromsø'],
  ['strasse', 'User Administrator', 'Hauptstraße'],
  ['istanbul', 'User Administrator', 'İSTANBUL'],
  ['ha noi', 'User Administrator', 'Hà Nội'],
  ['ΘΕΣ', 'User Administrator', 'Θεσσαλονίκη'],
  ['d’ivoire', 'User Administrator', "Côte d'Ivoire"],
  ['(tier', 'Helpdesk (Tier 1)', undefined],
  ['', 'Global Reader', undefined],
])('%j finds %s at scope %s', (searchText, displayName, scopeName) => {
  const cards = [buildCard(displayName, scopeName)];

  expect(searchRoles(cards, searchText)).toEqual(cards);
});

test.each(['user research', '.*'])(
  '%j does not find User Administrator at EMEA Sales',
  (searchText) => {
    expect(searchRoles([buildCard('User Administrator', 'EMEA Sales')], searchText)).toEqual([]);
  },
);
