import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { ItemText, type ItemTextProps } from './ItemText';
import { Row } from './Layout';

export function SectionHeader({ trailing, ...text }: ItemTextProps & { trailing?: ReactNode }) {
  return (
    <Row canWrap justify="space-between" style={styles.header}>
      <ItemText {...text} isHeading style={styles.text} />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, columnGap: spacing.md },
  text: { flexBasis: 150 },
});
