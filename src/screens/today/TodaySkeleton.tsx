import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { SkeletonBlock, SkeletonGroup, SkeletonItem } from '../../components/SkeletonParts';
import { radii } from '../../theme/tokens';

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
        <SkeletonItem />
        <SkeletonItem />
      </Row>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  hero: { aspectRatio: 1.3, alignItems: 'center', justifyContent: 'center', borderRadius: radii.hero },
});
