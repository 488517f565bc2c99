/** Every route of the one flat navigator, with its parameters. */
export type Routes = {
  Setup: undefined;
  EditSetup: undefined;
  /** Without organisationId, these two edit the draft of a new organisation. */
  CloudChoice: { organisationId?: string };
  PermissionChoice: { organisationId?: string };
  RegistrationHelp: { usesRegisteredPermissions: boolean };
  SignIn: undefined;
  LockSetup: undefined;
  Roles: undefined;
  Activate: undefined;
  /** Without parameters, it covers every elevated role. localId selects a request's card. */
  Deactivate: { roleKey: string; localId?: string } | undefined;
  SignOut: { organisationId: string; removesOrganisation?: boolean };
  Presets: undefined;
  EditPreset: undefined;
  Organisations: undefined;
  AddOrganisation: undefined;
  EditOrganisation: { organisationId: string };
  AuditLog: undefined;
  AuditEntry: { seq: number };
  AuditIntegrity: undefined;
  Settings: undefined;
  LockTimeout: undefined;
  DeviceChecks: undefined;
  ManagedKeys: undefined;
};
