import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Column } from '../ui/stack';

/** The padded content under the ListItem that heads a card. */
export function CardBody({ children }: { children: ReactNode }) {
  return (
    <Column gap="md" style={styles.body}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ body: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg } });
