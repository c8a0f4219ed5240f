import type { ColorName } from '../theme/colors';
import { Column } from './Layout';
import { Text } from './Text';

export interface ItemTextProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
}

/** The title and subtitle of a row or card. It takes the row's remaining width. */
export function ItemText({ title, subtitle, titleColor }: ItemTextProps) {
  return (
    <Column isFlexible>
      <Text variant="bodyStrong" color={titleColor}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </Column>
  );
}
