import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from '@/contexts/theme';
import { utcWallTime, wallTimeAsUtc, type WallTime } from '@/lib/dates/calendar';
import { Button } from './ui/button';
import { IconButton } from './ui/icon-button';
import { Stack } from './ui/layout';
import { Sheet } from './ui/sheet';

type Props = {
  mode: 'date' | 'time';
  /** Where the picker starts. Asked when it opens. */
  start: () => WallTime;
  hour12?: boolean;
  onPick: (picked: WallTime) => void;
};

// In the phone's own zone the picker could not offer an hour that its clocks skip.
const timeZoneName = 'UTC';

/** A button that opens the system's picker: a dialog on Android, wheels in a sheet on iOS. */
export function PickerButton({ mode, start, hour12, onPick }: Props): ReactNode {
  const [wheelsStart, setWheelsStart] = useState<Date>();
  const label = `Choose ${mode === 'date' ? 'from the calendar' : 'on the clock'}`;
  const pick = (value: Date): void => onPick(utcWallTime(value.getTime()));
  const close = (): void => setWheelsStart(undefined);

  const open = (): void => {
    const value = new Date(wallTimeAsUtc(start()));
    if (Platform.OS === 'ios') return setWheelsStart(value);
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName,
      is24Hour: !hour12,
      onValueChange: (_event, picked) => pick(picked),
    });
  };

  return (
    <>
      <IconButton icon={mode === 'date' ? 'event' : 'schedule'} label={label} onPress={open} />
      {wheelsStart && (
        <Sheet title={`Choose a ${mode}`} scroll={false} onClose={close}>
          <Wheels
            mode={mode}
            start={wheelsStart}
            onDone={(value) => {
              close();
              pick(value);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

type WheelsProps = Pick<Props, 'mode'> & { start: Date; onDone: (value: Date) => void };

function Wheels({ mode, start, onDone }: WheelsProps): ReactNode {
  const { scheme } = useTheme();
  const [value, setValue] = useState(start);
  return (
    <>
      <Stack align="center">
        <DateTimePicker
          mode={mode}
          display="spinner"
          value={value}
          timeZoneName={timeZoneName}
          themeVariant={scheme}
          onValueChange={(_event, picked) => setValue(picked)}
        />
      </Stack>
      <Button label="Done" onPress={() => onDone(value)} />
    </>
  );
}
