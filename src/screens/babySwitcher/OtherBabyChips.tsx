import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import type { Baby } from '../../domain/baby/baby';
import { useBaby } from '../../hooks/useBaby';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { setActiveBaby } from '../../store/babies/babiesSlice';
import { selectBabies } from '../../store/babies/babySelectors';
import { sizes, spacing } from '../../theme/tokens';
import { useStateLabel } from '../today/useStateLabel';

function BabyChip({ baby }: { baby: Baby }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stateLabel = useStateLabel(baby);
  return (
    <Touchable
      accessibilityHint={t('today.switcher.open')}
      onPress={() => dispatch(setActiveBaby(baby.id))}
      style={styles.target}
    >
      <Badge icon="swap-horizontal" tone="nap" label={`${baby.name} · ${stateLabel}`} />
    </Touchable>
  );
}

/** Shows whether each other baby is asleep, and switches to one in a single tap. */
export function OtherBabyChips() {
  const activeBaby = useBaby();
  const otherBabies = useAppSelector(selectBabies).filter((baby) => baby.id !== activeBaby.id);
  if (otherBabies.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {otherBabies.map((baby) => (
        <BabyChip key={baby.id} baby={baby} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginTop: -spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
