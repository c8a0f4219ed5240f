import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { radii, spacing } from '../theme/tokens';
import { Moon } from './illustrations/Moon';
import { NightSky } from './illustrations/NightSky';
import { Waves } from './illustrations/Waves';
import { Column, Row } from './Layout';

/** A night-sky card for `onSky` text. The compact layout omits the moon. */
export function MoonCard({ hasMoon = true, children }: PropsWithChildren<{ hasMoon?: boolean }>) {
  const isCompact = useIsCompactLayout();
  return (
    <NightSky style={styles.card}>
      <Waves height={40} />
      <Row gap="md">
        <Column isFlexible gap="sm">
          {children}
        </Column>
        {hasMoon && !isCompact && <Moon size={56} />}
      </Row>
    </NightSky>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg + spacing.xs,
    paddingBottom: spacing.xxl + spacing.xs,
    borderRadius: radii.hero,
  },
});
