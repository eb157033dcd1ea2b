import type { ReactElement } from 'react';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import Onboarding from '@/pages/Onboarding';
import SignInCode from '@/pages/SignInCode';
import Welcome from '@/pages/Welcome';
import { selectAccountToken, useSessionStore } from '@/stores/session';
import type { AuthParams } from '@/type/navigation/auth';

const Stack = createNativeStackNavigator<AuthParams>();

function AuthStack(): ReactElement {
  const accountToken = useSessionStore(selectAccountToken);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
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
