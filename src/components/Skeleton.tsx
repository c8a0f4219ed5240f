import { View } from 'react-native';

import { useTheme } from '../theme/theme';
import { radii } from '../theme/tokens';
import { SkeletonGroup } from './SkeletonParts';

/** A loading state: one placeholder block for each entry of `heights`. */
export function Skeleton({ heights }: { heights: readonly number[] }) {
  const { colors } = useTheme();
  return (
    <SkeletonGroup>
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
    </SkeletonGroup>
  );
}
