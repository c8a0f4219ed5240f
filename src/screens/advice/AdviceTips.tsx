import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconTile, type IconTileProps } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

interface TipsProps {
  audience: 'newborn' | 'older';
}

const CUE_STAGES = [
  { key: 'early', tone: 'diaper', newborn: ['stare', 'quiet', 'turningAway'], older: ['stare', 'lessPlay'] },
  {
    key: 'ready',
    tone: 'nap',
    newborn: ['yawns', 'heavyEyelids', 'fussing'],
    older: ['yawns', 'rubbingEyes', 'clingy'],
  },
  { key: 'late', tone: 'notice', newborn: ['crying', 'arching', 'fists'], older: ['crying', 'secondWind'] },
] as const;

const TIP_APPEARANCE = {
  feed: { icon: 'baby-bottle-outline', tone: 'feeding' },
  routine: { icon: 'book-open-page-variant-outline', tone: 'feeding' },
  room: { icon: 'lightbulb-night-outline', tone: 'notice' },
  rhythm: { icon: 'waves', tone: 'diaper' },
  pause: { icon: 'timer-sand', tone: 'diaper' },
  safe: { icon: 'cradle-outline', tone: 'night' },
} as const satisfies Record<string, IconTileProps>;

const TIPS = {
  newborn: ['feed', 'room', 'rhythm', 'safe'],
  older: ['routine', 'room', 'pause', 'safe'],
} as const;

export function SleepyCues({ audience }: TipsProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('advice.cues.title')} />
      <ListGroup>
        {CUE_STAGES.map((stage) => (
          <Column key={stage.key} accessible gap="sm" style={styles.stage}>
            <Text variant="bodyStrong">{t(`advice.cues.stage.${stage.key}`)}</Text>
            <Row canWrap gap="xs">
              {stage[audience].map((cue) => (
                <Badge key={cue} label={t(`advice.cues.cue.${cue}`)} tone={stage.tone} />
              ))}
            </Row>
          </Column>
        ))}
      </ListGroup>
    </>
  );
}

export function SettlingTips({ audience }: TipsProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('advice.settling.title')} />
      <ListGroup>
        {TIPS[audience].map((tip) => (
          <ListRow
            key={tip}
            leading={<IconTile {...TIP_APPEARANCE[tip]} />}
            title={t(`advice.settling.${tip}.title`)}
            subtitle={t(`advice.settling.${tip}.detail`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { paddingVertical: spacing.md },
});
