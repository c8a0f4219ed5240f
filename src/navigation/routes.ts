import {
  createNavigationContainerRef,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Today: undefined;
  History: undefined;
  Insights: undefined;
  Learn: undefined;
  More: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  Loading: undefined;
  BabySetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddBaby: undefined;
  JoinWithCode: undefined;
  Upcoming: undefined;
  AgeGuide: undefined;
  SleepAmount: undefined;
  Article: { articleId: string };
  WindDown: undefined;
  WakeWindowCalculator: undefined;
  Sharing: undefined;
  Premium: undefined;
  Settings: undefined;
  BabySettings: undefined;
  About: undefined;
  DeleteAccount: undefined;
  Import: undefined;
  Export: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

export const navigationRef = createNavigationContainerRef<StackParamList>();

/** Inside a sheet, which is outside the stack, only `navigate` and `goBack` exist. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}

/** Shows a tab, closing any screen that is pushed above the tabs. */
export function openTab(screen: keyof TabParamList): void {
  navigationRef.navigate('Tabs', { screen }, { pop: true });
}
