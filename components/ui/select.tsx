import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { font, size, space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Button } from './button';
import { Field, FieldFrame } from './field';
import { Icon } from './icon';
import type { ChoiceProps } from './segments';
import { Sheet } from './sheet';
import { scaledSize, Text } from './text';
import { Touchable } from './touchable';

/** One choice of many, through the system's own picker. */
export function Select<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Field {...props}>
      {Platform.OS === 'ios' ? <WheelSelect {...props} /> : <DropDownSelect {...props} />}
    </Field>
  );
}

function chosenLabel<Value>({ options, value }: ChoiceProps<Value>): string {
  return options.find((option) => option.value === value)?.label ?? String(value);
}

function Chosen({ text, disabled }: { text: string; disabled?: boolean }): ReactNode {
  return (
    <>
      <Text
        variant="strong"
        tone={disabled ? 'quiet' : 'text'}
        grow
        aria-hidden
        style={styles.chosen}
      >
        {text}
      </Text>
      <Icon name="arrow-drop-down" size={32} />
    </>
  );
}

/** The system control lies unseen over our own text, which can wrap and uses our font. */
function DropDownSelect<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, value, onChange, disabled, error } = props;
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame focused={focused} invalid={Boolean(error)} disabled={disabled}>
      <Chosen text={chosenLabel(props)} disabled={disabled} />
      <Picker
        accessibilityLabel={label}
        prompt={label}
        enabled={!disabled}
        selectedValue={value}
        onValueChange={(next) => onChange(next)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.unseen}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} value={option.value} label={option.label} />
        ))}
      </Picker>
    </FieldFrame>
  );
}

/** The iOS picker is a tall wheel, so it opens in a sheet. */
function WheelSelect<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { label, options, value, onChange, disabled, error } = props;
  const { colours, textScale } = useTheme();
  const [open, setOpen] = useState(false);
  const text = chosenLabel(props);
  return (
    <FieldFrame focused={open} invalid={Boolean(error)} disabled={disabled}>
      <Touchable
        label={label}
        aria-valuetext={text}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={styles.opener}
      >
        <Chosen text={text} disabled={disabled} />
      </Touchable>
      {open && (
        <Sheet title={label} scroll={false} onClose={() => setOpen(false)}>
          <Picker
            accessibilityLabel={label}
            selectedValue={value}
            onValueChange={(next) => onChange(next)}
            itemStyle={{
              color: colours.text,
              fontFamily: font.bold,
              fontSize: scaledSize('figure', textScale),
            }}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} value={option.value} label={option.label} />
            ))}
          </Picker>
          <Button label="Done" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chosen: { paddingLeft: space.md, paddingVertical: space.xs },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: size.target },
  // TalkBack skips a view that is fully transparent.
  unseen: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});
