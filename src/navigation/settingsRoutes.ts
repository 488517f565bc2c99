export type SettingsRoutes = {
  Settings: undefined;
  LockTimeout: undefined;
  DeviceChecks: undefined;
  ManagedKeys: undefined;
};
