import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { createContext, useCallback, useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { useServices } from '../../hooks/useServices';
import { MOTION_DURATION_MS, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import { useSheetRegistry } from './SheetProvider';
import { useOverlayTitle } from './useOverlayTitle';

export const IsInSheetContext = createContext(false);

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

interface SheetProps {
  title: string;
  /** Called for the close button, the backdrop, a swipe, back and escape. It should unmount the sheet. */
  onRequestClose: () => void;
  /** Pass false while `onRequestClose` may keep the sheet open, as for a form with unsaved changes. */
  canSwipeToClose?: boolean;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  onRequestClose,
  canSwipeToClose = true,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const { device } = useServices();
  const insets = useSafeAreaInsets();
  const registerSheet = useSheetRegistry();
  const modalRef = useRef<BottomSheetModal>(null);
  const { titleRef, focusTitle } = useOverlayTitle(title);
  const { scrollViewRef, scrollToFocusedInput } = useScrollToFocusedInput<BottomSheetScrollViewMethods>();

  // The library reports the end of its closing animation after this component has unmounted.
  const closeHandlerRef = useRef<(() => void) | null>(null);
  useEffect(() => {
    closeHandlerRef.current = onRequestClose;
    return () => {
      closeHandlerRef.current = null;
    };
  }, [onRequestClose]);
  const requestClose = useCallback(() => closeHandlerRef.current?.(), []);

  // Unlike `modalRef`, this keeps its value after this component has unmounted.
  const presentedModalRef = useRef<BottomSheetModal>(null);
  useEffect(() => {
    presentedModalRef.current = modalRef.current;
    modalRef.current?.present();
    const unregisterSheet = registerSheet();
    const unsubscribeFromBackButton = device.subscribeToBackButton(requestClose);
    return () => {
      Keyboard.dismiss();
      unregisterSheet();
      unsubscribeFromBackButton();
    };
  }, [device, registerSheet, requestClose]);

  function handleOpened() {
    if (closeHandlerRef.current) focusTitle();
    // The library still opens a sheet that unmounted before its opening animation began.
    else presentedModalRef.current?.dismiss();
  }

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      enablePanDownToClose={canSwipeToClose}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={(snapIndex) => snapIndex === 0 && handleOpened()}
      onDismiss={requestClose}
    >
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedInput}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Row gap="md" justify="space-between">
            <Text ref={titleRef} accessible role="heading" variant="heading">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
