import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useNavigationTheme } from '@/components/ui/library-themes';
import { OverlayHost } from '@/components/ui/overlay';
import { ToastHost } from '@/components/ui/toast';
import { isTab, type StackParams, type TabParams } from '@/constants/routes';
import { tools } from '@/tools/registry';
import { HomeScreen } from './home/screen';
import { readAhead } from './read-ahead';
import { SaveFailureGuard } from './save-failure-guard';
import { SettingsScreen } from './settings/screen';
import { TabBar } from './tab-bar';
import { ToolFrame } from './tool-frame';

const Stack = createNativeStackNavigator<StackParams>();
const Tabs = createBottomTabNavigator<TabParams>();

const stackRoutes = tools.flatMap((tool) => [
  ...(isTab(tool.id)
    ? []
    : [{ name: tool.id, path: tool.id, screen: tool.screen, tool, first: true }]),
  ...(tool.pages ?? []).map((page) => ({ ...page, tool, first: false })),
]);

const linking: LinkingOptions<StackParams> = {
  prefixes: ['everyday://'],
  config: {
    initialRouteName: 'tabs',
    screens: {
      tabs: { screens: { home: '', lists: 'lists', settings: 'settings' } },
      ...Object.fromEntries(stackRoutes.map(({ name, path }) => [name, path])),
    },
  },
};

export function Navigator(): ReactNode {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={linking}
      onReady={readAhead}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · Everyday` : 'Everyday'),
      }}
    >
      <OverlayHost>
        <SaveFailureGuard>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="tabs" component={TabNavigator} />
            {stackRoutes.map(({ name, screen, tool, first }) => (
              <Stack.Screen
                key={name}
                name={name}
                getComponent={screen}
                options={{ title: tool.title }}
                layout={({ children }) => (
                  <ToolFrame tool={tool} first={first}>
                    {children}
                  </ToolFrame>
                )}
              />
            ))}
          </Stack.Navigator>
        </SaveFailureGuard>
        {tools.map(
          ({ id, watcher }) =>
            watcher && (
              <ErrorBoundary key={id} fallback={null}>
                {createElement(watcher())}
              </ErrorBoundary>
            ),
        )}
      </OverlayHost>
      <ToastHost />
    </NavigationContainer>
  );
}

function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="home" component={HomeScreen} />
      {tools.map(
        (tool) =>
          isTab(tool.id) && (
            <Tabs.Screen
              key={tool.id}
              name={tool.id}
              getComponent={tool.screen}
              options={{ title: tool.title }}
              layout={({ children }) => (
                <ToolFrame tool={tool} first>
                  {children}
                </ToolFrame>
              )}
            />
          ),
      )}
      <Tabs.Screen
        name="settings"
        getComponent={() => SettingsScreen}
        options={{ title: 'Settings' }}
      />
    </Tabs.Navigator>
  );
}
