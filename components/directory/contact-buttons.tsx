import type { ReactNode } from 'react';
import { composeEmail } from '@/services/links';
import { AppButton } from '../ui/app-button';
import { Row } from '../ui/stack';

interface ContactButtonsProps {
  phone: string | null;
  email: string | null;
  onCall(): void;
  /** Another button, between Call and E-mail. */
  children?: ReactNode;
}

export function ContactButtons({ phone, email, onCall, children }: ContactButtonsProps) {
  if (!phone && !email && !children) return null;
  return (
    <Row canWrap>
      {phone ? <AppButton label="Call" icon="call" isFlexible onPress={onCall} /> : null}
      {children}
      {email ? (
        <AppButton label="E-mail" icon="mail" variant="secondary" isFlexible onPress={() => void composeEmail(email)} />
      ) : null}
    </Row>
  );
}
