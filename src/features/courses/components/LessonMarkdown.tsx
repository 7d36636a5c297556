import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { t } from 'i18next';
import { Platform, Text as NativeText } from 'react-native';
import Markdown, { MarkdownIt, type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/lib/toast';
import { applyOpacity } from '@/theme/colors';
import { createThemedStyles } from '@/theme/theme';
import { fontFamilies, radii, spacing, textVariants } from '@/theme/tokens';

const parser = MarkdownIt({ linkify: true });

async function openLessonLink(url: string): Promise<void> {
  try {
    if (/^https?:\/\//i.test(url)) {
      await openBrowserAsync(url);
    } else if (/^(mailto|tel):/i.test(url)) {
      await openURL(url);
    } else {
      showToast('error', t('courses.lesson.linkFailed'));
    }
  } catch {
    showToast('error', t('courses.lesson.linkFailed'));
  }
}

const renderHeading: RenderFunction = (node, children, _parents, styles) => (
  <NativeText key={node.key} role="heading" style={styles[node.type]}>
    {children}
  </NativeText>
);

const RULES: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderHeading])),
  link: (node, children) => (
    <NativeText key={node.key} role="link" onPress={() => void openLessonLink(node.attributes.href)}>
      {children}
    </NativeText>
  ),
  blocklink: (node, children) => <NativeText key={node.key}>{children}</NativeText>,
  // A picture from another site would report the reader to it and be missing offline, so it becomes a link.
  image: (node, _children, _parents, styles) => (
    <Text
      key={node.key}
      role="link"
      style={styles.link}
      onPress={() => void openLessonLink(node.attributes.src)}
    >
      {node.attributes.alt || t('courses.lesson.linkedPicture')}
    </Text>
  ),
};

export interface LessonMarkdownProps {
  text: string;
}

export function LessonMarkdown({ text }: LessonMarkdownProps) {
  return (
    <Markdown markdownit={parser} rules={RULES} style={useStyles()}>
      {text}
    </Markdown>
  );
}

// The keys are the names of the library's nodes. Each is merged over the library's default style.
const useStyles = createThemedStyles((colors) => {
  const heading = { color: colors.text, marginTop: spacing.sm };
  const minorHeading = { ...textVariants.cardTitle, ...heading };
  const listMarker = { minWidth: 20, marginLeft: 0, marginRight: spacing.xs, color: colors.accent };
  const code = {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 14,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.track,
  };
  const codeBlock = { ...code, padding: spacing.md, borderRadius: radii.control };
  const cell = { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, fontSize: 14, lineHeight: 20 };
  return {
    body: {
      gap: spacing.md,
      fontFamily: fontFamilies.regular,
      fontSize: 16,
      lineHeight: 25,
      color: colors.secondary,
    },
    paragraph: { marginTop: 0, marginBottom: 0 },
    heading1: { ...textVariants.title, ...heading, fontSize: 20 },
    heading2: { ...textVariants.section, ...heading },
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    // Android replaces a bundled font with the system's when it is given a weight.
    strong: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal', color: colors.text },
    link: { color: colors.accent, textDecorationLine: 'underline' },
    blockquote: {
      gap: spacing.sm,
      marginLeft: 0,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.control,
      borderLeftWidth: 0,
      color: colors.text,
      backgroundColor: applyOpacity(colors.accent),
    },
    bullet_list: { gap: spacing.sm },
    ordered_list: { gap: spacing.sm },
    bullet_list_icon: { ...listMarker, fontFamily: fontFamilies.extraBold },
    ordered_list_icon: { ...listMarker, fontFamily: fontFamilies.semiBold },
    code_inline: { ...code, padding: 0 },
    code_block: codeBlock,
    fence: codeBlock,
    hr: { backgroundColor: colors.border },
    table: {
      overflow: 'hidden',
      borderRadius: radii.control,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    thead: { fontFamily: fontFamilies.semiBold, color: colors.text, backgroundColor: colors.track },
    // The last row's border lies below the table's own.
    tbody: { marginBottom: -1 },
    tr: { borderColor: colors.border },
    th: cell,
    td: cell,
  };
});
