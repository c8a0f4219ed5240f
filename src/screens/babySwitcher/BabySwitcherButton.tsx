import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { sizes } from '../../theme/tokens';
import { BabySwitcherSheet } from './BabySwitcherSheet';

export function BabySwitcherButton({ style, children }: PropsWithChildren<{ style: ViewStyle }>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint={t('today.switcher.open')}
        onPress={() => setIsOpen(true)}
        style={[styles.target, style]}
      >
        {children}
      </Touchable>
      {isOpen && <BabySwitcherSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget },
});
