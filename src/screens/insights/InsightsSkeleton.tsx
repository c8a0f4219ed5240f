import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { SkeletonBlock, SkeletonGroup } from '../../components/SkeletonParts';

const BAR_HEIGHTS = [150, 176, 132, 168, 184, 156, 172];
const FIGURE_COUNT = 4;

export function InsightsSkeleton() {
  const figure = (
    <>
      <SkeletonBlock width={96} />
      <SkeletonBlock width={64} height={20} />
    </>
  );
  return (
    <SkeletonGroup>
      <Card>
        {figure}
        <Row align="flex-end" justify="space-between">
          {BAR_HEIGHTS.map((height) => (
            <SkeletonBlock key={height} width="10%" height={height} />
          ))}
        </Row>
      </Card>
      <Row canWrap gap="md">
        {Array.from({ length: FIGURE_COUNT }, (_, index) => (
          <Card key={index} style={styles.figureCard}>
            {figure}
          </Card>
        ))}
      </Row>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  figureCard: { flexGrow: 1, flexBasis: '40%' },
});
