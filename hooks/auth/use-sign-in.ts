import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import type { Schemas } from '@/lib/api/types';
import { anonymousApi } from '@/stores/api';
import { showSnackbar } from '@/stores/feedback-store';
import { startSession } from '@/stores/session-store';
import { useActionMutation } from '../api/use-action-mutation';
import { useAppForm } from '../forms/use-app-form';

export const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .regex(/^\S+@\S+$/, 'Enter your work e-mail address.'),
});
const codeFormSchema = z.object({ code: z.string().length(CODE_LENGTH, 'Enter the 6-digit code.') });

function requestCode(email: string) {
  return anonymousApi.post('/auth/request', { body: { email } });
}

export function useEmailForm(initialEmail: string, onCodeSent: (email: string) => void) {
  return useAppForm({
    schema: emailFormSchema,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestCode(email);
      onCodeSent(email);
    },
  });
}

export function useCodeForm(email: string) {
  // A code works once, so its tokens are kept for a retry when loading the account fails.
  const tokensRef = useRef<Schemas['TokenPair']>(null);
  return useAppForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      tokensRef.current ??= await anonymousApi.post('/auth/verify', { body: { email, code } });
      await startSession(tokensRef.current);
    },
  });
}

export function useCodeResend(email: string) {
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const resend = useActionMutation({
    async mutationFn() {
      await requestCode(email);
      setSentAt(Date.now());
      showSnackbar('New code sent');
    },
  });
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.max(0, Math.floor((now - sentAt) / 1000));
  return { resend, remainingSeconds };
}
