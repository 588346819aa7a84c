import { Appearance } from 'react-native';
import type { AppServices } from '../app-services';
import { DeviceDateTimePicker } from './date-time-picker';
import { printToPdf, shareFile } from './documents';
import { deviceFileStorage } from './file-storage';
import { deviceTokenStorage } from './token-storage';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    tokenStorage: deviceTokenStorage,
    fileStorage: deviceFileStorage,
    DateTimePicker: DeviceDateTimePicker,
    printToPdf,
    shareFile,
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  };
}
