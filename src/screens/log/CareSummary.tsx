import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { EVENT_APPEARANCE } from '../../components/eventAppearance';
import { IconTile, type IconTileProps } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { DAY_MINUTES, getMinutesBetween } from '../../domain/time/duration';
import { useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useAppSelector } from '../../hooks/useStore';
import { selectDiapers, selectFeedings } from '../../store/events/eventSelectors';
import { selectNow } from '../../store/runtime/runtimeSlice';
import { spacing } from '../../theme/tokens';
import { useLogSheet } from './LogSheetProvider';
import { joinDetails, useEventText } from './useEventText';

interface CareCardProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  label: string;
  time: number | undefined;
  detail: string | undefined;
  onPress: () => void;
}

function CareCard({ icon, tone, label, time, detail, onPress }: CareCardProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const isCompact = useIsCompactLayout();
  const now = useAppSelector(selectNow);

  function formatElapsed(minutes: number): string {
    if (minutes < 1) return t('log.summary.justNow');
    if (minutes < DAY_MINUTES) return t('format.ago', { duration: formatDuration(minutes) });
    return t('log.summary.daysAgo', { count: Math.floor(minutes / DAY_MINUTES) });
  }

  return (
    <Card tone={tone} onPress={onPress} style={[styles.card, { flexBasis: isCompact ? '100%' : '40%' }]}>
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible>
        <Text variant="overline" color="textSecondary">
          {label}
        </Text>
        <Text variant="bodyStrong">
          {time === undefined ? t('log.summary.none') : formatElapsed(getMinutesBetween(time, now))}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail ?? t('log.summary.add')}
        </Text>
      </Column>
    </Card>
  );
}

/** The time since the last feeding and diaper. A card opens its entry, or a new one when there is none. */
export function CareSummary() {
  const { t } = useTranslation();
  const { formatFeedingQuantity } = useEventText();
  const openLogSheet = useLogSheet();
  const feeding = useBabySelector((state, baby) => selectFeedings(state, baby).at(-1));
  const diaper = useBabySelector((state, baby) => selectDiapers(state, baby).at(-1));

  return (
    <Row canWrap gap="md" align="stretch">
      <CareCard
        {...EVENT_APPEARANCE[feeding?.kind ?? 'bottle']}
        label={t('log.summary.feeding')}
        time={feeding?.time}
        detail={feeding && joinDetails(t(`log.kind.${feeding.kind}`), formatFeedingQuantity(feeding))}
        onPress={() => openLogSheet({ type: 'feeding', event: feeding })}
      />
      <CareCard
        {...EVENT_APPEARANCE[diaper?.kind ?? 'wet']}
        label={t('log.summary.diaper')}
        time={diaper?.time}
        detail={diaper && t(`log.kind.${diaper.kind}`)}
        onPress={() => openLogSheet({ type: 'diaper', event: diaper })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
});
