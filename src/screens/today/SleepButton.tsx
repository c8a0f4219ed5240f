import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { selectSleeps } from '../../store/events/eventSelectors';
import { toggleSleep } from '../../store/events/sleepThunks';
import { useTheme } from '../../theme/theme';
import { FIXED_LAYOUT_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';
import { useLogSheet } from '../log/LogSheetProvider';
import { useStateLabel } from './useStateLabel';

export function SleepButton() {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const { confirmSleepChange } = useLogFeedback();
  const openLogSheet = useLogSheet();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactLayout();
  const baby = useBaby();
  // A forgotten timer counts too, because a press then asks for its end.
  const hasOpenSleep = useBabySelector(selectSleeps).some(({ end }) => end === null);
  const stateLabel = useStateLabel(baby);

  function handlePress() {
    const result = dispatch(toggleSleep(baby));
    if (result.outcome === 'ignored') return;
    if (result.outcome === 'needsEnd') openLogSheet({ type: 'sleep', event: result.sleep });
    else confirmSleepChange(t(`today.toggle.${result.outcome}`), result.undoChanges);
  }

  const textProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE,
  };
  return (
    <Touchable
      onPress={handlePress}
      style={[styles.button, { backgroundColor: colors.sleepButton, boxShadow: shadows.floating }]}
    >
      {!isCompact && (
        <Column align="center" justify="center" style={[styles.icon, { backgroundColor: colors.accent }]}>
          <Icon
            name={hasOpenSleep ? 'white-balance-sunny' : 'moon-waning-crescent'}
            size={24}
            color="skyDeep"
          />
        </Column>
      )}
      <Column isFlexible align={isCompact ? 'center' : 'stretch'}>
        <Text {...textProps} variant="subheading" color="onSky">
          {t(hasOpenSleep ? 'today.toggle.end' : 'today.toggle.start')}
        </Text>
        <Text {...textProps} variant="caption" color="onSkySecondary">
          {stateLabel}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.actionBar,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  icon: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
});
