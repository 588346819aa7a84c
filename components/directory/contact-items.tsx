import { composeEmail, dialPhoneNumber, openMaps } from '@/services/links';
import { ListItem } from '../ui/list-item';

export function AddressItem({ address }: { address: string }) {
  return (
    <ListItem
      icon="place"
      label={address}
      aria-label={`${address}, open in maps`}
      trailingIcon="north-east"
      onPress={() => void openMaps(address)}
    />
  );
}

export function PhoneItem({ phone, onCall }: { phone: string; onCall?(): void }) {
  return (
    <ListItem
      icon="smartphone"
      label={phone}
      aria-label={`Call ${phone}`}
      trailingIcon="call"
      onPress={onCall ?? (() => void dialPhoneNumber(phone))}
    />
  );
}

export function EmailItem({ email }: { email: string }) {
  return (
    <ListItem
      icon="alternate-email"
      // A long address wraps at a zero-width space, not inside a word.
      label={email.replace(/[@.]/g, '\u200B$&')}
      aria-label={`Write to ${email}`}
      trailingIcon="mail"
      onPress={() => void composeEmail(email)}
    />
  );
}
