import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { ARC_BOX, getArcPoint } from './arcGeometry';

const DISC_SIZE = 32;
const ARC_START = getArcPoint(0);

export interface ArcEndpointsProps {
  startLabel: string;
  endLabel: string;
  endIcon: IconName;
}

function EndpointDisc({ icon }: { icon: IconName }) {
  const { colors } = useTheme();
  return (
    <Column align="center" style={styles.cell}>
      <Column
        align="center"
        justify="center"
        style={[styles.disc, { backgroundColor: colors.skyDeep, borderColor: colors.skyHighlight }]}
      >
        <Icon name={icon} size={18} color="accent" />
      </Column>
    </Column>
  );
}

/** A label that is too wide to center under its disc grows away from the card's edge. */
function EndpointLabel({ text }: { text: string }) {
  return (
    <Text
      variant="label"
      color="onSky"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={[styles.cell, styles.label]}
    >
      {text}
    </Text>
  );
}

export const ArcEndpoints = memo(function ArcEndpoints({ startLabel, endLabel, endIcon }: ArcEndpointsProps) {
  return (
    <Column gap="xs" style={styles.endpoints}>
      <Row justify="space-between">
        <EndpointDisc icon="white-balance-sunny" />
        <EndpointDisc icon={endIcon} />
      </Row>
      <Row justify="space-between">
        <EndpointLabel text={startLabel} />
        <EndpointLabel text={endLabel} />
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({
  endpoints: {
    position: 'absolute',
    top: `${(ARC_START.y / ARC_BOX.height) * 100}%`,
    width: '100%',
    marginTop: -DISC_SIZE / 2,
  },
  // The center of a cell is on an end of the arc.
  cell: { minWidth: `${((2 * ARC_START.x) / ARC_BOX.width) * 100}%` },
  disc: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: radii.pill, borderWidth: 1.5 },
  label: { paddingHorizontal: spacing.md },
});
