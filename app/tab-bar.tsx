import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { useContentWidth } from '@/components/ui/layout';
import { usePanes } from '@/components/ui/panes';
import { StripStack } from '@/components/ui/strip';
import { fittedSize, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { hues, ink, type HueName } from '@/constants/palette';
import type { TabParams } from '@/constants/routes';
import { radius, size, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { RunningStrips } from './running';

const tabs: Record<keyof TabParams, { label: string; icon: IconName; hue: HueName }> = {
  home: { label: 'Tools', icon: 'apps', hue: 'yellow' },
  lists: { label: 'Lists', icon: 'checklist', hue: 'green' },
  settings: { label: 'Settings', icon: 'settings', hue: 'violet' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colours, textScale } = useTheme();
  const { width, margin } = useContentWidth();
  const { twoPanes } = usePanes();
  const labelSize = fittedSize(
    tabs.settings.label,
    width / state.routes.length - (twoPanes ? size.control : space.lg),
    'label',
    textScale,
  );
  return (
    <View>
      <StripStack>
        <RunningStrips />
      </StripStack>
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            borderColor: colours.outline,
            paddingHorizontal: margin,
            paddingBottom: insets.bottom + space.xs,
          },
        ]}
      >
        {state.routes.map((route, index) => {
          const { label, icon, hue } = tabs[route.name as keyof TabParams];
          const current = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={label}
              aria-selected={current}
              fill={current ? hues[hue].from : undefined}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, twoPanes && styles.low, current && styles.current]}
            >
              <Icon name={icon} tone="quiet" />
              <Text variant="label" tone="quiet" size={labelSize}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm, paddingTop: space.xs, borderTopWidth: stroke.thick },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderWidth: stroke.thin,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  low: { flexDirection: 'row', justifyContent: 'center', gap: space.sm, minHeight: size.target },
  current: { borderColor: ink },
});
