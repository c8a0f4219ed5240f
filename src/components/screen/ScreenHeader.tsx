import { useNavigation } from '@react-navigation/native';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SHARED_ROW_FONT_SCALE, sizes, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';

export interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

interface TabHeaderProps extends HeaderProps {
  TitleWrapper?: ComponentType<PropsWithChildren>;
}

/** The large title of a tab. */
export function TabHeader({ title, trailing, TitleWrapper = Fragment }: TabHeaderProps) {
  return (
    <Row canWrap gap="sm" justify="space-between" style={styles.tabHeader}>
      <TitleWrapper>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </TitleWrapper>
      {trailing}
    </Row>
  );
}

/** The back button and centered title of a pushed screen. */
export function StackHeader({ title, trailing }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.stackHeader}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        hasBackground={false}
        onPress={navigation.goBack}
      />
      <Text
        role="heading"
        variant="subheading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={SHARED_ROW_FONT_SCALE}
        style={styles.stackTitle}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    alignContent: 'center',
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  stackHeader: { minHeight: 56, paddingHorizontal: spacing.xs },
  stackTitle: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget },
});
