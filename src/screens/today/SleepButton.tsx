import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Baby } from '../../domain/baby/baby';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { selectForgottenSleep, selectRunningSleep } from '../../store/events/eventSelectors';
import { toggleSleep } from '../../store/events/sleepThunks';
import type { RootState } from '../../store/types';
import { useTheme } from '../../theme/theme';
import { FIXED_LAYOUT_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';
import { useLogSheet } from '../log/LogSheetProvider';
import { useStateLabel } from './useStateLabel';

const ICONS_BY_ACTION = {
  start: 'moon-waning-crescent',
  end: 'white-balance-sunny',
  setEnd: 'timer-alert-outline',
} as const;

function selectButtonAction(state: RootState, baby: Baby): keyof typeof ICONS_BY_ACTION {
  if (selectRunningSleep(state, baby)) return 'end';
  return selectForgottenSleep(state, baby) ? 'setEnd' : 'start';
}

export function SleepButton() {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const { confirmSleepChange } = useLogFeedback();
  const openLogSheet = useLogSheet();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactLayout();
  const baby = useBaby();
  const action = useBabySelector(selectButtonAction);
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
          <Icon name={ICONS_BY_ACTION[action]} size={24} color="skyDeep" />
        </Column>
      )}
      <Column isFlexible align={isCompact ? 'center' : 'stretch'}>
        <Text {...textProps} variant="subheading" color="onSky">
          {t(`today.toggle.${action}`)}
        </Text>
        <Text {...textProps} variant="caption" color="onSkySecondary">
          {action === 'setEnd' ? t('today.state.timerRunning') : stateLabel}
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
