import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ItemText } from '../../components/ItemText';
import { Text } from '../../components/Text';
import { getMonthlyPrice, MONTH_COUNT_BY_PLAN, type Offer } from '../../domain/premium/plans';
import { useAppSelector } from '../../hooks/useStore';
import { selectLanguageTag } from '../../store/preferences/preferenceSelectors';
import { useTheme } from '../../theme/theme';
import { radii, SHARED_ROW_FONT_SCALE, spacing } from '../../theme/tokens';

interface PlanOptionProps {
  offer: Offer;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ offer, savingPercent, isSelected, onPress }: PlanOptionProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const languageTag = useAppSelector(selectLanguageTag);
  // Constructing a `NumberFormat` is slow on Hermes.
  const subtitle = useMemo(() => {
    if (offer.plan === 'm1') return t('premium.plan.billedMonthly');
    const price = new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency: offer.currencyCode,
      currencyDisplay: 'narrowSymbol',
    }).format(getMonthlyPrice(offer));
    return savingPercent > 0
      ? t('premium.plan.monthlyPriceWithSaving', { price, percent: savingPercent })
      : t('premium.plan.monthlyPrice', { price });
  }, [t, languageTag, offer, savingPercent]);

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? 'nap' : undefined}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
      ]}
    >
      {isSelected ? (
        <Icon name="check-circle" color="primary" />
      ) : (
        <Icon name="circle-outline" color="textSecondary" />
      )}
      <ItemText title={t('format.months', { count: MONTH_COUNT_BY_PLAN[offer.plan] })} subtitle={subtitle} />
      <Text
        variant="subheading"
        align="right"
        maxFontSizeMultiplier={SHARED_ROW_FONT_SCALE}
        style={styles.price}
      >
        {offer.displayPrice}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  price: { maxWidth: '45%' },
});
