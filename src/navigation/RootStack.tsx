import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { MainTabs } from './MainTabs';
import type { StackParamList } from './routes';
import { useAppSelector } from '../hooks/useStore';
import { AddBabyScreen, BabySetupScreen } from '../screens/babySetup/BabySetupScreen';
import { LoadingScreen } from '../screens/welcome/LoadingScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { selectActiveBaby, selectHasNoBaby } from '../store/babies/babySelectors';
import { selectSessionUser } from '../store/runtime/runtimeSlice';
import type { RootState } from '../store/types';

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
        </>
      )}
    </Stack.Navigator>
  );
}
