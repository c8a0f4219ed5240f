import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { NightSky } from './illustrations/NightSky';
import { Row } from './Layout';

/** A night-sky card with a row of `figures` along its bottom edge. */
export function SkyCard({ figures, children }: PropsWithChildren<{ figures: ReactNode }>) {
  const { colors } = useTheme();
  return (
    <NightSky style={styles.card}>
      {children}
      <Row
        canWrap
        gap="sm"
        justify="space-evenly"
        style={[styles.figures, { backgroundColor: colors.skyShade }]}
      >
        {figures}
      </Row>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero },
  figures: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});
