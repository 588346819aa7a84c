import { createContext, use, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from '../ui/app-text';

/** The screen's gutter and the card's padding, on both sides. */
const HORIZONTAL_INSET = 2 * (SPACING.gutter + SPACING.lg);
const AVERAGE_CHARACTER_WIDTH = 0.56 * TYPOGRAPHY.body.fontSize;

/** The column headers of a stacked table, or null in a grid. */
const StackedHeadersContext = createContext<string[] | null>(null);

const renderCell: RenderFunction = (node, children) => (
  <TableCell key={node.key} columnIndex={node.index}>
    {children}
  </TableCell>
);

export const TABLE_RULES: RenderRules = {
  table: (node, children) => (
    <Table key={node.key} node={node}>
      {children}
    </Table>
  ),
  thead: (node, children) => <TableHeader key={node.key}>{children}</TableHeader>,
  tr: (node, children) => <TableRow key={node.key}>{children}</TableRow>,
  th: renderCell,
  td: renderCell,
};

/** A table whose columns would break a word is stacked: each row lists its cells under their headers. */
function Table({ node, children }: PropsWithChildren<{ node: ASTNode }>) {
  const [styles, { width, fontScale }] = [useStyles(), useWindowDimensions()];
  const headerCells = node.children[0]?.children[0]?.children ?? [];
  const headers = headerCells.map((cell) => listWords(cell).join(' '));
  const textWidth = (width - HORIZONTAL_INSET) / headers.length - 2 * SPACING.md;
  const isStacked = listWords(node).some((word) => word.length * AVERAGE_CHARACTER_WIDTH * fontScale > textWidth);
  return (
    <StackedHeadersContext value={isStacked ? headers : null}>
      <View style={styles.table}>{children}</View>
    </StackedHeadersContext>
  );
}

function TableHeader({ children }: PropsWithChildren) {
  const styles = useStyles();
  return use(StackedHeadersContext) ? null : <View style={styles.header}>{children}</View>;
}

function TableRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={[styles.row, use(StackedHeadersContext) ? styles.stackedRow : styles.gridRow]}>{children}</View>;
}

function TableCell({ columnIndex, children }: PropsWithChildren<{ columnIndex: number }>) {
  const [styles, stackedHeaders] = [useStyles(), use(StackedHeadersContext)];
  if (!stackedHeaders) return <View style={styles.gridCell}>{children}</View>;
  return (
    <View>
      <AppText variant="detailStrong" color="secondaryText">
        {stackedHeaders[columnIndex]}
      </AppText>
      {children}
    </View>
  );
}

function listWords({ content, children }: ASTNode): string[] {
  return children.length > 0 ? children.flatMap(listWords) : (content.match(/\S+/g) ?? []);
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderRadius: RADII.field,
    borderColor: colors.separator,
  },
  header: { backgroundColor: colors.controlFill },
  row: { borderBottomWidth: 1, borderColor: colors.separator },
  gridRow: { flexDirection: 'row' },
  stackedRow: { gap: SPACING.sm, padding: SPACING.md },
  gridCell: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
