import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Waves } from '../../components/illustrations/Waves';
import { Column } from '../../components/Layout';
import { SkyCard } from '../../components/SkyCard';
import { Text } from '../../components/Text';
import type { AgeRule } from '../../domain/age/ageRule';
import { spacing } from '../../theme/tokens';
import { DayShape } from './DayShape';
import { formatStageFacts, STAGE_FACTS } from './stageFacts';

interface StageHeroProps {
  label: string;
  headline: string;
  rule: AgeRule;
}

/** The shape and figures of a typical day under `rule`. */
export function StageHero({ label, headline, rule }: StageHeroProps) {
  const { t } = useTranslation();
  const facts = formatStageFacts(rule, t);
  const figures = STAGE_FACTS.map(({ key }) => (
    <Column key={key} accessible align="center">
      <Text variant="subheading" color="onSky">
        {facts[key]}
      </Text>
      <Text variant="caption" color="onSkySecondary">
        {t(`growth.shortFact.${key}`)}
      </Text>
    </Column>
  ));

  return (
    <SkyCard figures={figures}>
      <Column gap="xl" style={styles.scene}>
        <Waves height={36} />
        <Column accessible gap="xs">
          <Text variant="overline" color="onSkySecondary" align="center">
            {label}
          </Text>
          <Text variant="title" color="onSky" align="center">
            {headline}
          </Text>
        </Column>
        <DayShape rule={rule} variant="sky" />
      </Column>
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  scene: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxl, paddingBottom: spacing.xxl + spacing.md },
});
