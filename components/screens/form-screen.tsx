import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import type { AppForm } from '@/hooks/forms/use-app-form';
import { useDiscardConfirmation } from '@/hooks/forms/use-discard-confirmation';
import { SubmitBlockerContext } from '@/hooks/forms/use-submit-blocker';
import { useIsOnline } from '@/hooks/use-is-online';
import { createThemedStyles } from '@/hooks/use-theme';
import { FormError } from '../fields/form-error';
import { SubmitButton } from '../fields/submit-button';
import { AppText } from '../ui/app-text';
import type { NoticeProps } from '../ui/notice';
import { NavigationHeader } from './navigation-header';
import { ScreenBackground } from './screen-frame';

interface FormScreenProps<Values extends FieldValues, Output extends FieldValues> {
  title: string;
  form: AppForm<Values, Output>;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** A line above the submit button. */
  footerNote?: string;
  /** A link inside the message of a refused submit. */
  errorAction?: NoticeProps['action'];
  headerRight?: ReactNode;
  /** The form saves a draft as it is typed, so leaving needs no confirmation. */
  savesDraft?: boolean;
  children: ReactNode;
}

/** A modal form: Cancel, a centred title, and a submit button pinned above the keyboard. */
export function FormScreen<Values extends FieldValues, Output extends FieldValues>(
  props: FormScreenProps<Values, Output>,
) {
  const { title, form, submitLabel, isSubmitDisabled, footerNote, errorAction, headerRight, savesDraft, children } =
    props;
  const [styles, insets, isOnline] = [useStyles(), useSafeAreaInsets(), useIsOnline()];
  const [footerHeight, setFooterHeight] = useState(0);
  const [submitBlocker, setSubmitBlocker] = useState<string>();
  const isBlocked = submitBlocker !== undefined;
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = useFormState({ control: form.control });
  useDiscardConfirmation(!savesDraft && (isDirty || isBlocked) && !isSubmitting && !isSubmitSuccessful);

  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');
  const note = getNote();

  function getNote(): string | undefined {
    if (hasFieldErrors) return 'Check the fields marked in red.';
    if (isBlocked) return submitBlocker;
    if (!isOnline && !savesDraft && !errors.root) return 'You are offline. Saving needs a connection.';
    return footerNote;
  }

  return (
    <ScreenBackground>
      <NavigationHeader formTitle={title} right={headerRight} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SubmitBlockerContext value={setSubmitBlocker}>{children}</SubmitBlockerContext>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          <FormError control={form.control} action={errorAction} />
          {note !== undefined && (
            <AppText variant="detail" color={hasFieldErrors ? 'danger' : 'secondaryText'} isCentered isCompact>
              {note}
            </AppText>
          )}
          <SubmitButton form={form} label={submitLabel} isDisabled={isSubmitDisabled || isBlocked} />
        </View>
      </KeyboardStickyView>
    </ScreenBackground>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: SPACING.md, padding: SPACING.gutter, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.background,
  },
}));
