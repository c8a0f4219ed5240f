import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getAge } from '../../domain/age/age';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import { selectToday } from '../../store/babies/babySelectors';
import { FIXED_LAYOUT_FONT_SCALE, sizes, spacing } from '../../theme/tokens';
import { SyncChip } from '../sync/SyncChip';
import { BabySwitcherSheet } from './BabySwitcherSheet';

export function TodayHeader() {
  const { t } = useTranslation();
  const { formatAge, formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const baby = useBaby();
  const today = useBabySelector(selectToday);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const age = formatAge(getAge(baby, today));

  return (
    <Row gap="sm" style={styles.header}>
      <Touchable
        accessibilityHint={t('today.switcher.open')}
        onPress={() => setIsSwitcherOpen(true)}
        style={styles.switcher}
      >
        <Avatar name={baby.name} />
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
            {age} · {formatDate(today, 'short')}
          </Text>
        </Column>
      </Touchable>
      <SyncChip />
      <IconButton
        icon="calendar-month-outline"
        label={t('today.openUpcoming')}
        onPress={() => navigation.navigate('Upcoming')}
      />
      {isSwitcherOpen && <BabySwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  switcher: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
