import type { SettingsParams } from '../../src/types/navigation/settings';
import type { ScreenGroup } from '../screenGroup';
import BackupScreen from './backup';
import BikesScreen from './bikes';
import DevicesScreen from './devices';
import DisplayScreen from './display';
import RideImportScreen from './import-rides';
import SettingsMenuScreen from './menu';
import RiderSettingsScreen from './rider';
import SensorsScreen from './sensors';

export const SETTINGS_SCREENS: ScreenGroup<SettingsParams> = {
  Settings: { component: SettingsMenuScreen, path: 'settings', title: 'profile.settings' },
  RiderSettings: { component: RiderSettingsScreen, path: 'settings/rider', title: 'rider.settingsTitle' },
  Bikes: { component: BikesScreen, path: 'settings/bikes', title: 'bikes.title' },
  Display: { component: DisplayScreen, path: 'settings/display', title: 'profile.display' },
  Sensors: { component: SensorsScreen, path: 'settings/sensors', title: 'bluetooth.title' },
  Devices: { component: DevicesScreen, path: 'settings/devices', title: 'sync.title' },
  RideImport: { component: RideImportScreen, path: 'settings/import', title: 'rideFiles.title' },
  Backup: { component: BackupScreen, path: 'settings/backup', title: 'backup.title' },
};
