export type SettingsParams = {
  Settings: undefined;
  RiderSettings: undefined;
  Bikes: undefined;
  Display: undefined;
  Sensors: undefined;
  Devices: undefined;
  RideImport: undefined;
  Backup: undefined;
};
