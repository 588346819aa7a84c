import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from './app-text';
import { Column } from './stack';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="sectionLabel" color="secondaryText" style={{ marginTop: SPACING.sm }}>
      {children}
    </AppText>
  );
}

export function Separator() {
  return <View style={useStyles().separator} />;
}

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** Rows grouped on one card. It renders nothing without a row. */
export function ListSection({ title, footer, children }: ListSectionProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Column gap="sm">
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <View style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <AppText variant="detail" color="secondaryText">
          {footer}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { borderRadius: RADII.card, overflow: 'hidden', backgroundColor: colors.cardFill },
  separator: { height: 1, marginLeft: SPACING.lg, backgroundColor: colors.separator },
}));
