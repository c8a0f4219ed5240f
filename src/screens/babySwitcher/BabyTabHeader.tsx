import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { TabHeader, type HeaderProps } from '../../components/screen/ScreenHeader';
import { Text } from '../../components/Text';
import { useBaby } from '../../hooks/useBaby';
import { useHasSeveralBabies } from '../../hooks/useHasSeveralBabies';
import { FIXED_LAYOUT_FONT_SCALE, spacing } from '../../theme/tokens';
import { BabySwitcherButton } from './BabySwitcherButton';
import { useBabyTone } from './useBabyTone';

const NAME_HEIGHT = 20;

function TitleWithBabyName({ children }: PropsWithChildren) {
  const baby = useBaby();
  const tone = useBabyTone(baby);
  return (
    <BabySwitcherButton style={styles.switcher}>
      {children}
      <Row style={styles.name}>
        <Text
          variant="bodyStrong"
          color={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        >
          {baby.name}
        </Text>
        <Icon name="chevron-down" size={20} color={tone} />
      </Row>
    </BabySwitcherButton>
  );
}

/** With several babies, the tab's title names the active one and opens the switcher. */
export function BabyTabHeader(props: HeaderProps) {
  const hasSeveralBabies = useHasSeveralBabies();
  return <TabHeader {...props} TitleWrapper={hasSeveralBabies ? TitleWithBabyName : undefined} />;
}

const styles = StyleSheet.create({
  switcher: { flexGrow: 1, paddingTop: NAME_HEIGHT, paddingBottom: spacing.xs },
  // Absolute, so that a long name is truncated and does not wrap the header's trailing control.
  name: { position: 'absolute', top: 0, left: 0, right: 0, minHeight: NAME_HEIGHT },
});
