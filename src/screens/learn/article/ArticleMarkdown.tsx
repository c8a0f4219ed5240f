import { Text as NativeText, StyleSheet } from 'react-native';
import Markdown, { hasParents, type RenderRules } from 'react-native-markdown-display';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { fontFamilies, spacing } from '../../../theme/tokens';

const styles = StyleSheet.create({
  body: { marginBottom: spacing.sm },
  callout: { flexDirection: 'row', marginTop: spacing.sm },
  prose: { fontSize: 17, lineHeight: 26 },
  strong: { fontFamily: fontFamilies.bold },
  heading: { marginTop: spacing.md, marginBottom: -spacing.xs },
});

/** Renders with the UI kit, so that articles follow the theme and the limits on text scaling. */
const RULES: RenderRules = {
  body: (node, children) => (
    <Column key={node.key} gap="md" style={styles.body}>
      {children}
    </Column>
  ),
  heading2: (node, children) => (
    <Column key={node.key} style={styles.heading}>
      {children}
    </Column>
  ),
  paragraph: (node, children) => <Column key={node.key}>{children}</Column>,
  blockquote: (node, children) => (
    <Card key={node.key} tone="notice" style={styles.callout}>
      <Icon name="shield-alert-outline" size={24} color="notice" />
      <Column isFlexible>{children}</Column>
    </Card>
  ),
  bullet_list: (node, children) => (
    <Column key={node.key} gap="sm">
      {children}
    </Column>
  ),
  list_item: (node, children) => (
    <Row key={node.key} gap="md" align="flex-start">
      <Text aria-hidden color="primary" style={[styles.prose, styles.strong]}>
        •
      </Text>
      <Column isFlexible>{children}</Column>
    </Row>
  ),
  textgroup: (node, children, parents) =>
    hasParents(parents, 'heading2') ? (
      <Text key={node.key} role="heading" variant="heading">
        {children}
      </Text>
    ) : (
      <Text key={node.key} selectable style={styles.prose}>
        {children}
      </Text>
    ),
  strong: (node, children) => (
    <NativeText key={node.key} style={styles.strong}>
      {children}
    </NativeText>
  ),
  text: (node) => node.content,
  // The library's default image rule crashes, and articles have no inline images.
  image: () => null,
};

export function ArticleMarkdown({ body }: { body: string }) {
  return <Markdown rules={RULES}>{body}</Markdown>;
}
