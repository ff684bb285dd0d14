import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ToolId } from '@/constants/routes';
import { radius, size, space } from '@/constants/tokens';
import { useHasKept } from '@/hooks/use-kept';
import { clearKept } from '@/lib/kept';
import { Icon } from './icon';
import { Text } from './text';
import { showToast } from './toast';
import { Touchable } from './touchable';

type Props = { onClear: () => () => void; canClear?: boolean };

const label = 'Clear inputs';

/** Quiet, so that it never competes with a screen's main action. */
export function ClearButton({ onClear, canClear = true }: Props): ReactNode {
  const tone = canClear ? 'text' : 'quiet';
  return (
    <Touchable
      label={label}
      disabled={!canClear}
      onPress={() => showToast('Inputs cleared', onClear())}
      style={[styles.button, !canClear && styles.idle]}
    >
      <Icon name="clear-all" size={20} tone={tone} />
      <Text variant="heading" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ClearKeptButton({ toolId }: { toolId: ToolId }): ReactNode {
  return <ClearButton canClear={useHasKept(toolId)} onClear={() => clearKept(toolId)} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  idle: { opacity: 0.6 },
});
