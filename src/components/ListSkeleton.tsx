import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Column, Row } from './Layout';
import { SkeletonBlock, SkeletonGroup, SkeletonItem } from './SkeletonParts';
import { TimelineRail } from './timeline/TimelineRail';

interface ListSkeletonProps {
  rowCount: number;
  /** Adds a day's heading and the time rail. */
  isTimeline?: boolean;
}

export function ListSkeleton({ rowCount, isTimeline }: ListSkeletonProps) {
  return (
    <SkeletonGroup>
      {isTimeline && (
        <Column gap="sm" style={styles.heading}>
          <SkeletonBlock width="35%" height={20} />
          <SkeletonBlock width="65%" />
        </Column>
      )}
      <Column style={styles.rows}>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} align="stretch" style={{ opacity: 1 - index / (rowCount + 2) }}>
            {isTimeline && <TimelineRail />}
            <SkeletonItem style={styles.item} />
          </Row>
        ))}
      </Column>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg },
  rows: { marginVertical: -spacing.xs },
  item: { marginVertical: spacing.xs },
});
