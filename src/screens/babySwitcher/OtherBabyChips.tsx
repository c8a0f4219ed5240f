import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Baby } from '../../domain/baby/baby';
import { useBaby } from '../../hooks/useBaby';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { setActiveBaby } from '../../store/babies/babiesSlice';
import { selectBabies } from '../../store/babies/babySelectors';
import { useTheme } from '../../theme/theme';
import { FIXED_LAYOUT_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';
import { useStateLabel } from '../today/useStateLabel';
import { useBabyTone } from './useBabyTone';

function BabyChip({ baby }: { baby: Baby }) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const dispatch = useAppDispatch();
  const stateLabel = useStateLabel(baby);
  const tone = useBabyTone(baby);
  const textProps = {
    variant: 'captionStrong',
    color: tone,
    maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE,
  } as const;
  return (
    <Touchable
      accessibilityHint={t('today.switcher.open')}
      onPress={() => dispatch(setActiveBaby(baby.id))}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, { backgroundColor: tints[tone] }]}>
        <Icon name="swap-horizontal" size={16} color={tone} />
        <Text {...textProps} numberOfLines={1} style={styles.name}>
          {baby.name}
        </Text>
        <Text {...textProps}>· {stateLabel}</Text>
      </Row>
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
  chip: { minHeight: 32, paddingHorizontal: spacing.md, borderRadius: radii.pill },
  name: { maxWidth: 104 },
});
