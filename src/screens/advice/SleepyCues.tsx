import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import type { AdviceAudience } from './adviceTopic';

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

export function SleepyCues({ audience }: { audience: AdviceAudience }) {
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

const styles = StyleSheet.create({
  stage: { paddingVertical: spacing.md },
});
