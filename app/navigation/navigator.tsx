import { DefaultTheme, NavigationContainer, type LinkingOptions, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useMemo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChildScope } from '@/app/children/child-scope';
import { ParentScope } from '@/app/children/parent-scope';
import { useColors, useScheme } from '@/hooks/use-colors';
import { useAppSelector } from '@/hooks/use-store';
import { CrashBoundary } from './crash-boundary';
import type { Routes } from './routes';
import { SCREENS, type Access } from './screens';

const Stack = createNativeStackNavigator<Routes>();
const NAMES = Object.keys(SCREENS) as (keyof Routes)[];

const SCOPES: Record<Access, ComponentType<{ children: ReactNode }>> = {
  signedOut: Fragment,
  anyone: Fragment,
  family: Fragment,
  child: ChildScope,
  parent: ParentScope,
};

// The API's routes share the web app's address, so every screen's path starts with "app".
const pathOf = (name: keyof Routes) => `app/${SCREENS[name].path}`;

const linking: LinkingOptions<Routes> = {
  prefixes: ['thinkling://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      ...Object.fromEntries(NAMES.map((name) => [name, pathOf(name)])),
      Home: { path: pathOf('Home'), screens: { maths: 'maths', english: 'english' } },
    },
  },
};

function screen<Name extends keyof Routes>(name: Name) {
  const { access, component } = SCREENS[name];
  const Scope: (typeof SCOPES)[Access] = SCOPES[access];
  const layout = ({ children }: { children: ReactNode }) => (
    <CrashBoundary>
      <Scope>{children}</Scope>
    </CrashBoundary>
  );
  return <Stack.Screen key={name} name={name} component={component} layout={layout} />;
}

const screensFor = (...allowed: Access[]) => NAMES.filter((name) => allowed.includes(SCREENS[name].access)).map(screen);

const SIGNED_OUT = screensFor('signedOut', 'anyone');
const SIGNED_IN = screensFor('family', 'child', 'parent', 'anyone');

function useNavigationTheme(): Theme {
  const dark = useScheme() === 'dark';
  const palette = useColors();
  return useMemo(() => {
    const { primary, background, border, foreground: text, warning: notification } = palette;
    return { ...DefaultTheme, dark, colors: { primary, background, border, text, notification, card: background } };
  }, [dark, palette]);
}

export function Navigator() {
  const { t } = useTranslation();
  const accountId = useAppSelector((state) => state.session.accountId);
  return (
    <NavigationContainer
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
        <Stack.Group navigationKey={accountId ?? 'signedOut'}>{accountId ? SIGNED_IN : SIGNED_OUT}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
