import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import ActingProfileFrame from '@/components/family/ActingProfileFrame';
import ProfileScope, { renderInProfileScope } from '@/components/ProfileScope';
import SessionServices from '@/components/SessionServices';
import SheetHost from '@/components/SheetHost';
import { stackRoutes } from '@/routes';
import AuthStack from '@/routes/AuthStack';
import { linking } from '@/routes/linking';
import Tabs from '@/routes/Tabs';
import { selectOwnProfileId, useSessionStore } from '@/stores/session';
import { colors } from '@/style/theme';
import type { PageName, StackParams } from '@/type/navigation';

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.white },
};
const DOCUMENT_TITLE = { enabled: false };

const Stack = createNativeStackNavigator<StackParams>();

function Router(): ReactElement {
  const ownProfileId = useSessionStore(selectOwnProfileId);
  // Links are enabled only with a profile, so one that is opened earlier waits for sign-up.
  return (
    <NavigationContainer
      key={ownProfileId}
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}
      linking={ownProfileId ? linking : undefined}>
      <SheetHost>{ownProfileId ? <SignedInStack /> : <AuthStack />}</SheetHost>
    </NavigationContainer>
  );
}

function SignedInStack(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <>
      <Stack.Navigator
        layout={renderStackLayout}
        screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(stackRoutes).map(
          ([name, { component, isForm, options }]) => {
            const slideAnimation = isForm
              ? 'slide_from_bottom'
              : 'slide_from_right';
            return (
              <Stack.Screen
                key={name}
                name={name as PageName}
                component={component as ComponentType}
                layout={renderInProfileScope}
                options={{
                  animation: isMotionReduced ? 'fade' : slideAnimation,
                  ...options,
                }}
              />
            );
          },
        )}
      </Stack.Navigator>
      <ProfileScope>
        <SessionServices />
      </ProfileScope>
    </>
  );
}

function renderStackLayout({
  state,
  children,
}: PropsWithChildren<{ state: { index: number } }>): ReactElement {
  return (
    <ActingProfileFrame canSwitch={state.index === 0}>
      {children}
    </ActingProfileFrame>
  );
}

export default Router;
