export type AuditLogRoutes = {
  AuditLog: undefined;
  AuditEntry: { seq: number };
  AuditIntegrity: undefined;
};
