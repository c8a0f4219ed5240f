import { StyleSheet } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { applyOpacity, type Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { IntroText } from '../IntroText';
import { Column } from '../Layout';

interface ScreenIntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The centered icon, title and explanation at the top of a screen. A compact layout omits the icon. */
export function ScreenIntro({ icon, tone = 'nap', title, message }: ScreenIntroProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const backgroundColor = applyOpacity(colors[tone], 0.13);
  return (
    <Column gap="xs" style={styles.intro}>
      {!isCompact && (
        <Column align="center" justify="center" style={[styles.circle, { backgroundColor }]}>
          <Icon name={icon} size={36} color={tone} />
        </Column>
      )}
      <IntroText title={title} titleVariant={isCompact ? 'heading' : 'title'} message={message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { padding: spacing.sm },
  circle: { alignSelf: 'center', width: 72, height: 72, marginBottom: spacing.sm, borderRadius: radii.pill },
});
