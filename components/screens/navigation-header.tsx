import { router } from 'expo-router';
import { HeaderBackContext } from 'expo-router/react-navigation';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '@/constants/theme';
import { AppIcon } from '../ui/app-icon';
import { AppText } from '../ui/app-text';
import { Row } from '../ui/stack';
import { Touchable } from '../ui/touchable';

/** A longer title of the previous screen is replaced by "Back", as in the system's header. */
const MAX_BACK_TITLE_LENGTH = 14;

/** A screen opened by a link has nothing under it, and returns to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface NavigationHeaderProps {
  /** With a title the header is a form's: Cancel on the left and the title centred. */
  formTitle?: string;
  /** The label of the form's left button. */
  cancelLabel?: string;
  right?: ReactNode;
}

export function NavigationHeader({ formTitle, cancelLabel = 'Cancel', right }: NavigationHeaderProps) {
  const isForm = formTitle !== undefined;
  const previousTitle = use(HeaderBackContext)?.title ?? '';
  const backTitle = previousTitle.length <= MAX_BACK_TITLE_LENGTH ? previousTitle : '';
  return (
    <Row style={styles.header}>
      <Row style={isForm ? [styles.formSide, styles.sideWithButton] : styles.side}>
        <Touchable
          aria-label={!isForm && backTitle ? `Back to ${backTitle}` : undefined}
          onPress={goBack}
          style={[styles.backButton, !isForm && styles.chevronOffset]}
        >
          {!isForm && <AppIcon name="chevron-left" size={28} color="accent" />}
          <AppText color="accent" numberOfLines={1} isCompact>
            {isForm ? cancelLabel : backTitle || 'Back'}
          </AppText>
        </Touchable>
      </Row>
      {isForm && (
        <AppText role="heading" variant="button" numberOfLines={1} isCompact>
          {formTitle}
        </AppText>
      )}
      <Row justify="flex-end" style={isForm ? [styles.formSide, Boolean(right) && styles.sideWithButton] : styles.side}>
        {right}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.gutter },
  side: { flexGrow: 1, flexShrink: 1 },
  formSide: { flex: 1 },
  sideWithButton: { minWidth: 68 },
  backButton: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  chevronOffset: { marginLeft: -SPACING.sm },
});
