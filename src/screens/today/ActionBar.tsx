import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { EVENT_APPEARANCE } from '../../components/eventAppearance';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme/tokens';
import { useLogSheet } from '../log/LogSheetProvider';
import { SleepButton } from './SleepButton';

function QuickAddButton({ type, icon }: { type: 'feeding' | 'diaper'; icon: IconName }) {
  const { t } = useTranslation();
  const openLogSheet = useLogSheet();
  return (
    <Card tone={type} onPress={() => openLogSheet({ type })} style={styles.quickAdd}>
      <Icon name={icon} size={24} color={type} />
      <Text variant="label" color={type} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {t(`common.eventType.${type}`)}
      </Text>
    </Card>
  );
}

export function ActionBar() {
  return (
    <Row gap="sm">
      <SleepButton />
      <QuickAddButton type="feeding" icon={EVENT_APPEARANCE.bottle.icon} />
      <QuickAddButton type="diaper" icon={EVENT_APPEARANCE.wet.icon} />
    </Row>
  );
}

const styles = StyleSheet.create({
  quickAdd: {
    width: sizes.actionBar,
    height: sizes.actionBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: 0,
    borderRadius: 24,
  },
});
