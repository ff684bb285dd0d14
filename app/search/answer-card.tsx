import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ResultCard } from '@/components/result-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, size, space } from '@/constants/tokens';
import { HueScope } from '@/contexts/theme';
import type { ToolAnswer } from './answers';
import { openAnswer } from './open';

export function AnswerCard({ answer }: { answer: ToolAnswer }): ReactNode {
  const { tool, caption, value, copy, note, offer } = answer;
  const action = offer ?? `Open in ${tool.title}`;
  // Home stays mounted under a tool, whose own answer is then the result.
  const testID = useIsFocused() ? 'result' : 'covered-result';
  return (
    <HueScope hue={tool.hue}>
      <ResultCard
        caption={caption}
        value={value}
        copy={copy}
        hint={note}
        note={note}
        noteLines={value && note ? 1 : 0}
        silent
        testID={testID}
        footer={
          <Touchable label={action} onPress={() => openAnswer(answer)} style={styles.action}>
            <Text variant="label" grow>
              {action}
            </Text>
            <Icon name={offer ? 'play-arrow' : 'arrow-forward'} />
          </Touchable>
        }
      />
    </HueScope>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    marginBottom: -space.sm,
    borderRadius: radius.control,
  },
});
