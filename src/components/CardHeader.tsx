import type { PropsWithChildren } from 'react';

import { IconTile, type IconTileProps } from './IconTile';
import { ItemText, type ItemTextProps } from './ItemText';
import { Row } from './Layout';

type CardHeaderProps = PropsWithChildren<Pick<IconTileProps, 'icon' | 'tone'> & ItemTextProps>;

/** The icon, title and subtitle at the top of a card. `children` follow the text. */
export function CardHeader({ icon, tone, children, ...text }: CardHeaderProps) {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} />
      <ItemText {...text} />
      {children}
    </Row>
  );
}
