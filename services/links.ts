import { Linking, Platform } from 'react-native';
import { showSnackbar } from '@/stores/feedback-store';

/** Resolves to false, after telling the user, when no app handles the link. */
export async function openLink(url: string): Promise<boolean> {
  const isOpened = await tryOpenUrl(url);
  if (!isOpened) showSnackbar('No app on this phone can open that.', 'danger');
  return isOpened;
}

export function openMaps(address: string): Promise<boolean> {
  const query = encodeURIComponent(address);
  return openLink(Platform.OS === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?q=${query}`);
}

export function dialPhoneNumber(phone: string): Promise<boolean> {
  // The `(0)` of `+33 (0)6 …` is not dialled.
  const url = `tel:${phone.replace('(0)', '').replace(/[^\d+]/g, '')}`;
  // iOS asks before it dials and rejects on Cancel, which is no error to report.
  return Platform.OS === 'ios' ? tryOpenUrl(url) : openLink(url);
}

export function composeEmail(email: string): Promise<boolean> {
  return openLink(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`);
}

async function tryOpenUrl(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}
