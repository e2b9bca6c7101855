import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useAccount } from '../hooks/account/useAccount';
import { useInviteLink } from '../hooks/community/useInviteLink';
import { useSettings } from '../hooks/account/useSettings';
import { SetupScreen } from '../screens/SetupScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { UsernameScreen } from '../screens/UsernameScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useTheme } from '../styles/theme';
import { mainScreens } from './MainScreens';
import type { StackRoutes } from './routes';
import { Stack } from './stack';

/** Only the screens of the person's stage exist, so nothing leads past the age gate or sign-in. */
const SCREENS_BY_STAGE = {
  age_gate: <Stack.Screen name="Welcome" component={WelcomeScreen} />,
  signed_out: <Stack.Screen name="SignIn" component={SignInScreen} />,
  needs_username: <Stack.Screen name="Username" component={UsernameScreen} />,
  needs_setup: <Stack.Screen name="Setup" component={SetupScreen} />,
  ready: mainScreens,
};

export function RootStack() {
  const { stage } = useAccount();
  const { adult_confirmed } = useSettings().settings;
  const { dark, colors } = useTheme();
  const navigation = useNavigationContainerRef<StackRoutes>();
  useInviteLink(navigation);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors],
  );
  return (
    <NavigationContainer ref={navigation} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SCREENS_BY_STAGE[stage === 'signed_out' && !adult_confirmed ? 'age_gate' : stage]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
