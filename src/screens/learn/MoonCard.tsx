import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Moon } from '../../components/illustrations/Moon';
import { NightSky } from '../../components/illustrations/NightSky';
import { Waves } from '../../components/illustrations/Waves';
import { Column, Row } from '../../components/Layout';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { radii, spacing } from '../../theme/tokens';

/** A night-sky card for `onSky` text. The moon gives way to the text on a narrow screen. */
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
