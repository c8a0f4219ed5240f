import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAppSelector } from '../hooks/useStore';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { AddBabyScreen } from '../screens/babySetup/AddBabyScreen';
import { BabySetupScreen } from '../screens/babySetup/BabySetupScreen';
import { AgeGuideScreen } from '../screens/growth/AgeGuideScreen';
import { ArticleScreen } from '../screens/learn/ArticleScreen';
import { WakeWindowCalculatorScreen } from '../screens/learn/WakeWindowCalculatorScreen';
import { WindDownScreen } from '../screens/learn/WindDownScreen';
import { PremiumScreen } from '../screens/premium/PremiumScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { BabySettingsScreen } from '../screens/settings/BabySettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { JoinWithCodeScreen } from '../screens/sharing/JoinWithCodeScreen';
import { SharingScreen } from '../screens/sharing/SharingScreen';
import { SleepAmountScreen } from '../screens/sleepAmount/SleepAmountScreen';
import { ExportScreen } from '../screens/transfer/ExportScreen';
import { ImportScreen } from '../screens/transfer/ImportScreen';
import { UpcomingScreen } from '../screens/upcoming/UpcomingScreen';
import { LoadingScreen } from '../screens/welcome/LoadingScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { selectActiveBaby, selectHasNoBaby } from '../store/babies/babySelectors';
import { selectSessionUser } from '../store/runtime/runtimeSlice';
import type { RootState } from '../store/types';
import { MainTabs } from './MainTabs';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

function selectStage(state: RootState) {
  if (!selectSessionUser(state)) return 'signedOut';
  if (selectActiveBaby(state)) return 'ready';
  return selectHasNoBaby(state) ? 'noBaby' : 'loading';
}

export function RootStack() {
  const stage = useAppSelector(selectStage);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === 'signedOut' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {stage === 'loading' && <Stack.Screen name="Loading" component={LoadingScreen} />}
      {stage === 'noBaby' && <Stack.Screen name="BabySetup" component={BabySetupScreen} />}
      {stage === 'ready' && (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} options={{ animation: 'fade' }} />
          <Stack.Screen name="AddBaby" component={AddBabyScreen} />
          <Stack.Screen name="Upcoming" component={UpcomingScreen} />
          <Stack.Screen name="AgeGuide" component={AgeGuideScreen} />
          <Stack.Screen name="SleepAmount" component={SleepAmountScreen} />
          <Stack.Screen name="Article" component={ArticleScreen} />
          <Stack.Screen name="WindDown" component={WindDownScreen} />
          <Stack.Screen name="WakeWindowCalculator" component={WakeWindowCalculatorScreen} />
          <Stack.Screen name="Sharing" component={SharingScreen} />
          <Stack.Screen
            name="Premium"
            component={PremiumScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="BabySettings" component={BabySettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
        </>
      )}
      {(stage === 'noBaby' || stage === 'ready') && (
        <>
          <Stack.Screen name="JoinWithCode" navigationKey={stage} component={JoinWithCodeScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
