import { SHEET_OPTIONS, Stack } from '../../navigation/stack';
import { AuditLogScreen } from './AuditLogScreen';
import { EntrySheet } from './entries/EntrySheet';
import { IntegritySheet } from './integrity/IntegritySheet';

export const AUDIT_LOG_SCREENS = (
  <>
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
    <Stack.Group screenOptions={SHEET_OPTIONS}>
      <Stack.Screen name="AuditEntry" component={EntrySheet} />
      <Stack.Screen name="AuditIntegrity" component={IntegritySheet} />
    </Stack.Group>
  </>
);
