import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Row } from '../Layout';
import { Text } from '../Text';
import { TimelineRail } from './TimelineRail';

/** The awake time between two timeline rows. */
export const TimelineGap = memo(function TimelineGap({
  label,
  isCurrent,
}: {
  label: string;
  isCurrent?: boolean;
}) {
  return (
    <Row align="stretch">
      <TimelineRail />
      <Text
        variant={isCurrent ? 'captionStrong' : 'caption'}
        color={isCurrent ? 'primary' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs + spacing.xxs },
});
