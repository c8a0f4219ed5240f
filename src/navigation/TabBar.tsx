import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../theme/theme';
import { sizes, spacing } from '../theme/tokens';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Today: 'weather-night',
  History: 'clock-outline',
  Insights: 'chart-bar',
  Learn: 'book-open-page-variant-outline',
  More: 'dots-horizontal',
};

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: keyof TabParamList;
  isSelected: boolean;
}

const Tab = memo(function Tab({ routeKey, name, isSelected, navigation }: TabProps) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'primary' : 'textSecondary';

  function selectTab() {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  // As in the tab bars of iOS, the label keeps its size and a long press shows it enlarged.
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={selectTab}
      style={styles.tab}
    >
      <Icon name={TAB_ICONS[name]} size={25} color={color} />
      <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const appearance = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };

  return (
    <Row role="tablist" style={[styles.bar, appearance]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          routeKey={key}
          name={name as keyof TabParamList}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
});
