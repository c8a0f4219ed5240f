import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HistoryScreen } from '../screens/history/HistoryScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { SyncSheetHost } from '../screens/sync/SyncSheet';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs() {
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="History" component={HistoryScreen} />
        <Tabs.Screen name="Insights" component={InsightsScreen} />
        <Tabs.Screen name="Learn" component={LearnScreen} />
        <Tabs.Screen name="More" component={MoreScreen} />
      </Tabs.Navigator>
      <SyncSheetHost />
    </>
  );
}
