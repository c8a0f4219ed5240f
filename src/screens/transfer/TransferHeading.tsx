import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ScreenIntro } from '../../components/screen/ScreenIntro';

/** Announces its title, because steps replace each other without navigation. */
export function TransferHeading(props: ComponentProps<typeof ScreenIntro>) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(props.title);
  }, [props.title]);
  return <ScreenIntro {...props} />;
}
