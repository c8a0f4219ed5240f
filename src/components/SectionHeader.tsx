import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, subtitle, trailing }: SectionHeaderProps) {
  return (
    <Row canWrap justify="space-between" style={styles.header}>
      <Column style={styles.titles}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, columnGap: spacing.md },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
