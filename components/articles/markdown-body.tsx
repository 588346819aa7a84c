import { Text, View } from 'react-native';
import Markdown, { MarkdownIt, type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { isAllowedLink, isOwnMediaUrl } from '@/lib/articles/markdown';
import { openLink } from '@/services/links';
import { AppText } from '../ui/app-text';
import { ArticleImage } from './article-image';
import { TABLE_RULES } from './markdown-table';

const parser = MarkdownIt({ html: false, linkify: true });
// A refused link stays plain text.
parser.validateLink = (url: string) => isAllowedLink(url) || isOwnMediaUrl(url);

/** Returns false, so that the library does not open the link as well. */
function handleLinkPress(url: string): boolean {
  if (isAllowedLink(url)) void openLink(url);
  return false;
}

const renderHeading: RenderFunction = (node, children) => (
  <View key={node.key} accessible role="heading" style={{ marginTop: SPACING.sm }}>
    {children}
  </View>
);

const RULES: RenderRules = {
  ...TABLE_RULES,
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  link: (node, children, _parents, styles) => (
    <Text key={node.key} role="link" style={styles.link} onPress={() => handleLinkPress(node.attributes.href)}>
      {children}
    </Text>
  ),
  image({ key, attributes: { src, alt } }) {
    if (isOwnMediaUrl(src)) return <ArticleImage key={key} url={src} label={alt || 'picture'} />;
    return (
      <AppText key={key} color="secondaryText">
        {alt}
      </AppText>
    );
  },
};

/** Renders no raw HTML, loads only our own media, and opens only http(s), mailto and tel links. */
export function MarkdownBody({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={parser} rules={RULES} style={useStyles()} onLinkPress={handleLinkPress}>
      {markdown}
    </Markdown>
  );
}

const useStyles = createThemedStyles((colors) => {
  const code = { ...TYPOGRAPHY.secondary, borderWidth: 0, backgroundColor: colors.controlFill };
  const codeBlock = { ...code, padding: SPACING.md, borderRadius: RADII.field };
  const listMarker = {
    ...TYPOGRAPHY.bodyStrong,
    minWidth: SPACING.lg,
    marginLeft: 0,
    marginRight: SPACING.sm,
    fontVariant: ['tabular-nums' as const],
    color: colors.accent,
  };
  return {
    body: { ...TYPOGRAPHY.body, gap: SPACING.md, color: colors.text },
    paragraph: { marginTop: 0, marginBottom: 0 },
    heading1: TYPOGRAPHY.screenTitle,
    heading2: TYPOGRAPHY.cardTitle,
    heading3: TYPOGRAPHY.button,
    heading4: TYPOGRAPHY.bodyStrong,
    heading5: TYPOGRAPHY.bodyStrong,
    heading6: TYPOGRAPHY.bodyStrong,
    link: { color: colors.accent },
    hr: { backgroundColor: colors.separator },
    blockquote: {
      gap: SPACING.sm,
      marginLeft: 0,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.md,
      borderLeftWidth: 0,
      borderRadius: RADII.field,
      color: colors.info,
      backgroundColor: colors.infoTint,
    },
    bullet_list: { gap: SPACING.sm },
    ordered_list: { gap: SPACING.sm },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    code_inline: { ...code, padding: 0 },
    code_block: codeBlock,
    fence: codeBlock,
    thead: TYPOGRAPHY.secondaryStrong,
  };
});
