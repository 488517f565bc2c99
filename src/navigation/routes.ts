import type { AuditLogRoutes } from './auditLogRoutes';
import type { SettingsRoutes } from './settingsRoutes';

/** Every route of the one flat navigator, with its parameters. */
export type Routes = AuditLogRoutes &
  SettingsRoutes & {
    Setup: undefined;
    EditSetup: undefined;
    CloudChoice: undefined;
    PermissionChoice: undefined;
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
  };
