import type { ReactElement } from 'react';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import Onboarding from '@/pages/Onboarding';
import SignInCode from '@/pages/SignInCode';
import Welcome from '@/pages/Welcome';
import { selectAccountToken, useSessionStore } from '@/stores/session';
import type { AuthParams } from '@/type/navigation/auth';

const Stack = createNativeStackNavigator<AuthParams>();

function AuthStack(): ReactElement {
  const accountToken = useSessionStore(selectAccountToken);
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'slide_from_right',
      }}>
      {accountToken ? (
        <Stack.Screen name="Onboarding" component={Onboarding} />
      ) : (
        <>
          <Stack.Screen name="Welcome" component={Welcome} />
          <Stack.Screen name="SignInCode" component={SignInCode} />
        </>
      )}
    </Stack.Navigator>
  );
}

export default AuthStack;
