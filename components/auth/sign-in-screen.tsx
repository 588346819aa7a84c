import { Redirect, type Href } from 'expo-router';
import { useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '@/constants/theme';
import { useSessionStore } from '@/stores/session-store';
import { ScreenBackground, useContentBottomPadding } from '../screens/screen-frame';
import { BrandMark } from './brand-mark';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

/** The room that the submit button needs between the focused field and the keyboard. */
const KEYBOARD_OFFSET = 140;

export function SignInScreen({ nextPath }: { nextPath?: string }) {
  const isSignedIn = useSessionStore((state) => state.account !== null);
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  const paddingBottom = useContentBottomPadding({});
  if (isSignedIn) return <Redirect href={nextPath && /^\/\w/.test(nextPath) ? (nextPath as Href) : '/'} withAnchor />;

  return (
    <ScreenBackground>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: SPACING.lg,
          padding: SPACING.gutter,
          paddingTop: SPACING.xxxl * 2,
          paddingBottom,
        }}
      >
        <BrandMark />
        {isCodeSent ? (
          <CodeStep email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
        ) : (
          <EmailStep initialEmail={email} onCodeSent={(sentEmail) => setStep({ email: sentEmail, isCodeSent: true })} />
        )}
      </KeyboardAwareScrollView>
    </ScreenBackground>
  );
}
