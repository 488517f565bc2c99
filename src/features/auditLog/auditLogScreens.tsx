import { Stack } from '../../navigation/stack';
import { AuditLogScreen } from './AuditLogScreen';

export const AUDIT_LOG_SCREENS = <Stack.Screen name="AuditLog" component={AuditLogScreen} />;
