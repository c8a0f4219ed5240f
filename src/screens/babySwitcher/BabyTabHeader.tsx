import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { TabHeader, type HeaderProps } from '../../components/screen/ScreenHeader';
import { Text } from '../../components/Text';
import { useBaby } from '../../hooks/useBaby';
import { useHasSeveralBabies } from '../../hooks/useHasSeveralBabies';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme/tokens';
import { BabySwitcherButton } from './BabySwitcherButton';

function TitleWithBabyName({ children }: PropsWithChildren) {
  const { name } = useBaby();
  return (
    <BabySwitcherButton style={styles.switcher}>
      {children}
      <Row>
        <Text
          variant="bodyStrong"
          color="primary"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        >
          {name}
        </Text>
        <Icon name="chevron-down" size={20} color="primary" />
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
  switcher: { maxWidth: '100%' },
});
