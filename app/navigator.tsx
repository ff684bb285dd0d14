import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { useNavigationTheme } from '@/components/ui/library-themes';
import { OverlayHost } from '@/components/ui/overlay';
import { ToastHost } from '@/components/ui/toast-host';
import { isTab, type StackParams, type TabParams } from '@/constants/routes';
import { OtherToolsContext } from '@/contexts/tool';
import { onErase } from '@/lib/db/lifecycle';
import { tools } from '@/tools/registry';
import { AfterFirstPaint, FirstPaint } from './first-paint';
import { HomeScreen } from './home/screen';
import { IconShortcuts } from './icon-shortcuts';
import { LoadAhead, neededByTools } from './load-ahead';
import { forgetPlaces, navigationRef, notePlace } from './open-tool';
import { ReadAhead } from './read-ahead';
import { Watchers } from './running';
import { SaveFailureGuard } from './save-failure-guard';
import { SettingsScreen } from './settings/screen';
import { SwitchTool } from './switch-tool';
import { TabBar } from './tab-bar';
import { ToolFrame } from './tool-frame';

const Stack = createNativeStackNavigator<StackParams>();
const Tabs = createBottomTabNavigator<TabParams>();

const stackRoutes = tools.flatMap((tool) => [
  ...(isTab(tool.id)
    ? []
    : [
        {
          name: tool.id,
          path: tool.id,
          screen: tool.screen,
          tool,
          first: true,
          noSwipeBack: false,
        },
      ]),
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

const fromSettings = { switcher: <SwitchTool /> };

export function Navigator(): ReactNode {
  useEffect(() => onErase(forgetPlaces), []);
  useEffect(() => forgetPlaces, []);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={linking}
      onReady={notePlace}
      onStateChange={notePlace}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · Everyday` : 'Everyday'),
      }}
    >
      <FirstPaint>
        <OverlayHost>
          <SaveFailureGuard>
            <StackNavigator />
          </SaveFailureGuard>
          <Watchers />
          <AfterFirstPaint>
            <ReadAhead />
            <LoadAhead loads={neededByTools} />
            <IconShortcuts />
          </AfterFirstPaint>
        </OverlayHost>
      </FirstPaint>
      <ToastHost />
    </NavigationContainer>
  );
}

function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="tabs" component={TabNavigator} />
      {stackRoutes.map(({ name, screen, tool, first, noSwipeBack }) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={screen}
          options={{ title: tool.title, gestureEnabled: !noSwipeBack }}
          layout={({ children }) => (
            <ToolFrame tool={tool} first={first}>
              {children}
            </ToolFrame>
          )}
        />
      ))}
    </Stack.Navigator>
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
        layout={({ children }) => (
          <OtherToolsContext value={fromSettings}>{children}</OtherToolsContext>
        )}
      />
    </Tabs.Navigator>
  );
}
