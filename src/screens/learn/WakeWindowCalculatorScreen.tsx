import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EVENT_APPEARANCE } from '../../components/eventAppearance';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { MoonCard } from '../../components/MoonCard';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { getAgeRule, isNewbornRule, type AgeRule } from '../../domain/age/ageRule';
import { getWakeWindowMinutes } from '../../domain/schedule/sleepModel';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { SHARED_ROW_FONT_SCALE } from '../../theme/tokens';
import { AgePicker } from './AgePicker';
import { ArticleRow } from './ArticleRow';
import { useBabyAge } from './useBabyAge';

function WindowList({ rule }: { rule: AgeRule }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return (
    <>
      <SectionHeader title={t('learn.calculator.throughDay')} />
      <ListGroup>
        {Array.from({ length: rule.naps + 1 }, (_, napIndex) => {
          const isBedtime = napIndex === rule.naps;
          return (
            <ListRow
              key={napIndex}
              leading={<IconTile size={32} {...EVENT_APPEARANCE[isBedtime ? 'night' : 'nap']} />}
              title={
                isBedtime
                  ? t('learn.calculator.beforeBed')
                  : t('learn.calculator.beforeNap', { number: napIndex + 1 })
              }
              trailing={
                <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={SHARED_ROW_FONT_SCALE}>
                  {formatDuration(getWakeWindowMinutes(rule, napIndex))}
                </Text>
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}

export function WakeWindowCalculatorScreen() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const isCompact = useIsCompactLayout();
  const babyWeeks = useBabyAge().weeks;
  const [weeks, setWeeks] = useState(babyWeeks);
  const rule = getAgeRule(weeks);
  return (
    <Screen header={<StackHeader title={t('learn.calculator.title')} />}>
      <MoonCard hasMoon={false}>
        <Text variant="overline" color="accent" align="center">
          {t('learn.calculator.result')}
        </Text>
        <Text aria-live="polite" variant={isCompact ? 'heading' : 'title'} color="onSky" align="center">
          {`${formatDuration(rule.wakeWindowMin)} – ${formatDuration(rule.wakeWindowMax)}`}
        </Text>
        <Text color="onSkySecondary" align="center">
          {t('learn.calculator.dailySleep', {
            count: rule.naps,
            min: rule.totalSleepMinH,
            max: rule.totalSleepMaxH,
          })}
        </Text>
      </MoonCard>
      <AgePicker weeks={weeks} babyWeeks={babyWeeks} onChange={setWeeks} />
      {!isNewbornRule(rule) && <WindowList rule={rule} />}
      <Text variant="caption" color="textSecondary">
        {t('learn.calculator.footnote')}
      </Text>
      <ListGroup>
        <ArticleRow articleId="sleepCues" />
      </ListGroup>
    </Screen>
  );
}
