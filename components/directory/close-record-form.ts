import { router, type Href } from 'expo-router';
import { goBack } from '../screens/navigation-header';

/** An edit returns to the profile that opened it; a new record opens its own. */
export function closeRecordForm({ isEdit, profileHref }: { isEdit: boolean; profileHref: Href }): void {
  if (isEdit) goBack();
  else router.replace(profileHref);
}
