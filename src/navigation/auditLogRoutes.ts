export type AuditLogRoutes = {
  AuditLog: undefined;
};
