import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { InfoList } from '../../components/InfoList';
import { Column, Row } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

const BENEFITS = [
  { key: 'schedule', icon: 'weather-night', tone: 'nap' },
  { key: 'upcoming', icon: 'calendar-month-outline', tone: 'notice' },
  { key: 'insights', icon: 'chart-bar', tone: 'diaper' },
  { key: 'sharing', icon: 'account-heart-outline', tone: 'feeding' },
] as const;

/** The short form, which leaves room for the plans on the same screen. */
export function BenefitSummary() {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={styles.summary}>
      {BENEFITS.map(({ key }) => (
        <Row key={key} gap="sm">
          <Icon name="check" color="primary" />
          <Text>{t(`premium.benefit.${key}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('premium.benefitsTitle')} />
      <InfoList items={BENEFITS} getText={(key) => ({ title: t(`premium.benefit.${key}`) })} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
