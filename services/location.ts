import * as Location from 'expo-location';
import type { Coordinates } from '@/lib/weather/site';

const MAX_POSITION_AGE_MS = 15 * 60_000;

/** The position to 0.1°, which is all that a forecast needs. Null when location is denied or switched off. */
export async function findApproximatePosition(): Promise<Coordinates | null> {
  try {
    if (!(await requestPermissionOnce())) return null;
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false }));
    return { lat: Number(coords.latitude.toFixed(1)), lng: Number(coords.longitude.toFixed(1)) };
  } catch {
    return null;
  }
}

/** Android would show its prompt again after a first refusal. */
async function requestPermissionOnce(): Promise<boolean> {
  const { status, granted } = await Location.getForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.UNDETERMINED) return granted;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}
