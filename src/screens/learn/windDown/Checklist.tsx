import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ItemText } from '../../../components/ItemText';
import { Row } from '../../../components/Layout';
import { ListGroup } from '../../../components/ListGroup';
import { MoonCard } from '../../../components/MoonCard';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { WindDownStep } from '../../../domain/windDown/windDown';
import { useBaby, useBabySelector } from '../../../hooks/useBaby';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../hooks/useStore';
import { openTab } from '../../../navigation/routes';
import { selectCheckedStepIds } from '../../../store/windDown/windDownSelectors';
import { setCheckedStepIds } from '../../../store/windDown/windDownThunks';
import { useTheme } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { ArticleRow } from '../ArticleRow';
import { getStepName } from './stepName';

function ProgressCard({ checkedCount, stepCount }: { checkedCount: number; stepCount: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <MoonCard>
      <Text aria-live="polite" variant="heading" color="onSky">
        {checkedCount === stepCount
          ? t('learn.windDown.complete')
          : t('learn.windDown.progress', { checkedCount, stepCount })}
      </Text>
      <Text color="onSkySecondary">{t('learn.windDown.resetHint')}</Text>
      <Row gap="xs">
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < checkedCount ? colors.accent : colors.skyHighlight },
            ]}
          />
        ))}
      </Row>
    </MoonCard>
  );
}

export function Checklist({ steps }: { steps: WindDownStep[] }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const baby = useBaby();
  const checkedIds = useBabySelector(selectCheckedStepIds);
  const isChecked = (step: WindDownStep) => checkedIds.includes(step.id);
  const checkedCount = steps.filter(isChecked).length;

  function toggleStep(step: WindDownStep) {
    device.playHaptic();
    const otherIds = checkedIds.filter((id) => id !== step.id);
    dispatch(setCheckedStepIds(baby, isChecked(step) ? otherIds : [...otherIds, step.id]));
  }

  return (
    <>
      <ProgressCard checkedCount={checkedCount} stepCount={steps.length} />
      <ListGroup>
        {steps.map((step) => (
          <Touchable
            key={step.id}
            role="checkbox"
            aria-checked={isChecked(step)}
            onPress={() => toggleStep(step)}
          >
            <Row gap="md" style={styles.step}>
              {isChecked(step) ? (
                <Icon name="check-circle" size={28} color="primary" />
              ) : (
                <Icon name="circle-outline" size={28} color="textSecondary" />
              )}
              <ItemText
                title={getStepName(t, step)}
                titleColor={isChecked(step) ? 'textSecondary' : 'text'}
              />
            </Row>
          </Touchable>
        ))}
      </ListGroup>
      {checkedCount === steps.length && (
        <Button label={t('learn.windDown.openToday')} onPress={() => openTab('Today')} />
      )}
      {checkedCount > 0 && (
        <Button
          variant="text"
          label={t('learn.windDown.clear')}
          onPress={() => dispatch(setCheckedStepIds(baby, []))}
        />
      )}
      <ListGroup>
        <ArticleRow articleId="bedtimeRoutine" />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, marginTop: spacing.xs, borderRadius: radii.pill },
  step: { minHeight: 60, paddingVertical: spacing.md },
});
