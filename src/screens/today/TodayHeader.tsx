import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { getAge } from '../../domain/age/age';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useAppNavigation } from '../../navigation/routes';
import { selectToday } from '../../store/babies/babySelectors';
import { FIXED_LAYOUT_FONT_SCALE, spacing } from '../../theme/tokens';
import { BabySwitcherButton } from '../babySwitcher/BabySwitcherButton';
import { OtherBabyChips } from '../babySwitcher/OtherBabyChips';
import { useBabyTone } from '../babySwitcher/useBabyTone';
import { SyncChip } from '../sync/SyncChip';

export function TodayHeader() {
  const { t } = useTranslation();
  const { formatAge, formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const baby = useBaby();
  const tone = useBabyTone(baby);
  const today = useBabySelector(selectToday);
  const age = formatAge(getAge(baby, today));

  return (
    <>
      <Row gap="sm" style={styles.header}>
        <BabySwitcherButton style={styles.switcher}>
          <Avatar name={baby.name} tone={tone} />
          <Column isFlexible>
            <Row gap="xxs">
              <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
                {baby.name}
              </Text>
              <Icon name="chevron-down" />
            </Row>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            >
              {isCompact ? age : `${age} · ${formatDate(today, 'short')}`}
            </Text>
          </Column>
        </BabySwitcherButton>
        <SyncChip />
        <IconButton
          icon="calendar-month-outline"
          label={t('today.openUpcoming')}
          onPress={() => navigation.navigate('Upcoming')}
        />
      </Row>
      <OtherBabyChips />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  switcher: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
