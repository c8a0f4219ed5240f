import { useState } from 'react';
import { Modal, StyleSheet } from 'react-native';

import { Icon } from '../../src/components/Icon';
import { IconButton } from '../../src/components/IconButton';
import { Screen } from '../../src/components/screen/Screen';
import { TabHeader } from '../../src/components/screen/ScreenHeader';
import { Touchable } from '../../src/components/Touchable';
import { useAppSelector } from '../../src/hooks/useStore';
import { selectSessionUser } from '../../src/store/runtime/runtimeSlice';
import { useTheme } from '../../src/theme/theme';
import { sizes, spacing } from '../../src/theme/tokens';
import { BillingControls } from './BillingControls';

const TITLE = 'Developer panel';

/** A tab in the screen's left margin that opens the controls of the stand-in store. */
export function DevPanel() {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const user = useAppSelector(selectSessionUser);
  const closePanel = () => setIsOpen(false);
  if (!user) return null;

  return (
    <>
      <Touchable
        aria-label={TITLE}
        onPress={() => setIsOpen(true)}
        style={[styles.tab, { backgroundColor: colors.borderStrong }]}
      >
        <Icon name="wrench" size={10} />
      </Touchable>
      <Modal visible={isOpen} statusBarTranslucent aria-label={TITLE} onRequestClose={closePanel}>
        <Screen
          header={
            <TabHeader
              title={TITLE}
              trailing={<IconButton icon="close" label="Close panel" onPress={closePanel} />}
            />
          }
        >
          <BillingControls onServerChange={closePanel} />
        </Screen>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: spacing.lg - spacing.xxs,
    height: sizes.actionBar,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: spacing.sm,
    borderBottomRightRadius: spacing.sm,
  },
});
