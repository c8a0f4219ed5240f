import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { SkeletonBlock, SkeletonGroup } from '../../components/SkeletonParts';
import { radii, spacing } from '../../theme/tokens';

function CareCardSkeleton() {
  return (
    <Card style={styles.careCard}>
      <SkeletonBlock width={40} height={40} />
      <Column isFlexible gap="sm">
        <SkeletonBlock width="50%" />
        <SkeletonBlock width="85%" />
      </Column>
    </Card>
  );
}

export function TodaySkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.hero}>
        <SkeletonBlock width={72} />
        <SkeletonBlock width={152} height={48} />
        <SkeletonBlock width={96} height={28} />
      </Card>
      <Card>
        <SkeletonBlock width={120} />
        <SkeletonBlock width={88} height={20} />
        <SkeletonBlock width="100%" />
      </Card>
      <Row gap="md">
        <CareCardSkeleton />
        <CareCardSkeleton />
      </Row>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  hero: { aspectRatio: 1.3, alignItems: 'center', justifyContent: 'center', borderRadius: radii.hero },
  careCard: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: spacing.md },
});
