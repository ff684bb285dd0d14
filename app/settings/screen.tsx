import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { Segments, type Option } from '@/components/ui/segments';
import { Select } from '@/components/ui/select';
import { HueScope } from '@/contexts/theme';
import { currencyOptions } from '@/data/currencies';
import { useSettings } from '@/hooks/use-settings';
import { changeSettings, maxDecimals, type Settings } from '@/lib/settings';
import { DataSection } from './data-section';

const themes: Option<Settings['theme']>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];
const unitSystems: Option<Settings['unitSystem']>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];
const decimalPlaces = Array.from({ length: maxDecimals + 1 }, (_, value) => ({
  value,
  label: String(value),
}));

export function SettingsScreen(): ReactNode {
  return (
    <HueScope hue="violet">
      <Screen title="Settings" inTabs aside={<Preferences />}>
        <DataSection />
      </Screen>
    </HueScope>
  );
}

function Preferences(): ReactNode {
  const settings = useSettings();
  return (
    <>
      <Segments
        label="Theme"
        options={themes}
        value={settings.theme}
        onChange={(theme) => changeSettings({ theme })}
      />
      <Segments
        label="Unit system"
        options={unitSystems}
        value={settings.unitSystem}
        onChange={(unitSystem) => changeSettings({ unitSystem })}
      />
      <Segments
        label="Decimal places"
        note="For units and percentages."
        options={decimalPlaces}
        value={settings.decimals}
        onChange={(decimals) => changeSettings({ decimals })}
      />
      <Select
        label="Currency from"
        options={currencyOptions}
        value={settings.defaultFrom}
        onChange={(defaultFrom) => changeSettings({ defaultFrom })}
      />
      <Select
        label="Currency to"
        options={currencyOptions}
        value={settings.defaultTo}
        onChange={(defaultTo) => changeSettings({ defaultTo })}
      />
    </>
  );
}
