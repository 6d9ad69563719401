export type SettingsParams = {
  RiderSettings: undefined;
  Bikes: undefined;
  Display: undefined;
  Sensors: undefined;
  Devices: undefined;
  RideImport: undefined;
  Backup: undefined;
};
