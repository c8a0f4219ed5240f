import { memo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { Column } from './Layout';
import { Text } from './Text';

export interface ItemTextProps {
  title: string;
  subtitle?: string;
}

interface Appearance {
  isHeading?: boolean;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** The title and subtitle of a row or card. It takes the row's remaining width. */
export const ItemText = memo(function ItemText({
  title,
  subtitle,
  isHeading,
  titleColor,
  subtitleColor = 'textSecondary',
  style,
}: ItemTextProps & Appearance) {
  return (
    <Column isFlexible style={style}>
      <Text
        role={isHeading ? 'heading' : undefined}
        variant={isHeading ? 'heading' : 'bodyStrong'}
        color={titleColor}
      >
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color={subtitleColor}>
          {subtitle}
        </Text>
      )}
    </Column>
  );
});
