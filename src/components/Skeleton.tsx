import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../theme/theme';
import { radii } from '../theme/tokens';
import { Column } from './Layout';

/** A loading state: one placeholder block for each entry of `heights`. */
export function Skeleton({ heights }: { heights: readonly number[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {heights.map((height, index) => (
        <View
          key={index}
          style={{
            height,
            borderRadius: radii.card,
            backgroundColor: colors.border,
            opacity: 1 - index / (heights.length + 1),
          }}
        />
      ))}
    </Column>
  );
}
