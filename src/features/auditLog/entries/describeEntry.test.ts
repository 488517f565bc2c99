import { describeEntry } from './describeEntry';

const FIELDS = {
  roleName: 'Global Reader',
  durationMinutes: 90,
  userPrincipalName: 'admin@contoso.example',
  entryCount: 1284,
};

test.each([
  ['activate/success/confirmed', 'Activated for 1 h 30 min', 'Global Reader'],
  ['activate/pending/awaitingApproval', 'Approval requested', 'Global Reader'],
  ['activate/pending/scheduled', 'Activation scheduled', 'Global Reader'],
  ['activate/pending/provisioning', 'Activation pending', 'Global Reader'],
  ['activate/failure/alreadyActive: Code', 'Activation failed', 'Global Reader · Already active'],
  ['deactivate/success/confirmed', 'Deactivated', 'Global Reader'],
  ['deactivate/pending/unconfirmed', 'Deactivation unconfirmed', 'Global Reader'],
  ['deactivate/failure/timeout', 'Deactivation failed', 'Global Reader · Request timed out'],
  ['cancelRequest/success/confirmed', 'Request cancelled', 'Global Reader'],
  ['deactivateAll/success/3 of 3', 'Deactivated all', '3 of 3 roles'],
  ['deactivateAll/failure/0 of 1', 'Deactivate all incomplete', '0 of 1 role deactivated'],
  ['unlockFail/failure/cancelled: activate', 'Touch ID cancelled', 'Global Reader · Nothing sent'],
  ['unlockFail/failure/failed: unlock', 'Touch ID failed', 'App stayed locked'],
  ['unlockFail/failure/itemMissing: auditLog', 'Touch ID unavailable', 'Audit log stayed closed'],
  ['signIn/success/interactive', 'Signed in', 'admin@contoso.example'],
  ['signIn/failure/conditionalAccess', 'Sign-in failed', 'Blocked by Conditional Access'],
  ['signOut/success/user', 'Signed out', 'admin@contoso.example'],
  ['signOut/success/accountChanged', 'Signed out', 'admin@contoso.example · Account changed'],
  ['securityWarning/failure/debugger', 'Debugger detected', 'Security warning'],
  ['securityWarning/failure/jailbreak: files', 'Jailbreak detected', 'Security warning'],
  ['screenshot/success/AuditLog', 'Screenshot taken', 'Audit log'],
  ['recording/success/started', 'Screen recording started', 'Content hidden'],
  ['export/success/verified', 'Export requested', '1,284 entries'],
  ['export/failure/fileNotWritten', 'Export not completed', 'File couldn’t be saved'],
  ['chainReset/success/storageReplaced', 'New log started', 'The app was reset or reinstalled'],
])('%s reads "%s", "%s"', (codes, title, subtitle) => {
  const [action, result, detail] = codes.split('/');

  const display = describeEntry({ ...FIELDS, action, result, detail }, 'Touch ID');

  expect(display).toMatchObject({ title, subtitle });
});
