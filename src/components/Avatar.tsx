import { applyOpacity, type Tone } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { Column } from './Layout';
import { Text } from './Text';

const SIZE = 44;

export function Avatar({ name, tone = 'nap' }: { name: string; tone?: Tone }) {
  const { colors } = useTheme();
  const [initial] = name.toLocaleUpperCase();
  const style = {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    backgroundColor: applyOpacity(colors[tone], 0.12),
  };
  return (
    <Column aria-hidden align="center" justify="center" style={style}>
      <Text variant="subheading" color={tone} maxFontSizeMultiplier={1}>
        {initial}
      </Text>
    </Column>
  );
}
