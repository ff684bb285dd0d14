import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { copyWithNotice } from '@/components/share';
import { HeroCard, heroInset } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Rule } from '@/components/ui/layout';
import { fittedSize, scaledSize, Text, typeFace } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, size, space } from '@/constants/tokens';
import { HueScope, useTheme } from '@/contexts/theme';
import type { ToolAnswer } from './answers';
import { openAnswer } from './open';

export function answerText({ figure, unit }: ToolAnswer): string | undefined {
  return figure && unit ? `${figure} ${unit}` : figure;
}

export function AnswerCard({ answer, width }: { answer: ToolAnswer; width: number }): ReactNode {
  const { textScale } = useTheme();
  const { tool, caption, figure, note, offer } = answer;
  const shown = answerText(answer);
  const action = offer ?? `Open in ${tool.title}`;
  const { lineHeight } = typeFace('display', scaledSize('display', textScale));
  return (
    <HueScope hue={tool.hue}>
      <HeroCard>
        {/* Not in capitals, which would turn megabits into megabytes. */}
        <Text variant="name" style={styles.caption}>
          {caption}
        </Text>
        {shown ? (
          <Text
            variant="display"
            size={fittedSize(shown, width - heroInset, 'display', textScale)}
            numberOfLines={1}
            testID="result"
            style={{ lineHeight }}
          >
            {shown}
          </Text>
        ) : null}
        {note ? <Text variant={shown ? 'caption' : 'strong'}>{note}</Text> : null}
        {figure && !offer ? (
          <IconButton
            icon="content-copy"
            label="Copy"
            onPress={() => void copyWithNotice(figure)}
            style={styles.copy}
          />
        ) : null}
        <Rule />
        <Touchable label={action} onPress={() => openAnswer(answer)} style={styles.action}>
          <Text variant="label" grow>
            {action}
          </Text>
          <Icon name={offer ? 'play-arrow' : 'arrow-forward'} />
        </Touchable>
      </HeroCard>
    </HueScope>
  );
}

const styles = StyleSheet.create({
  caption: { paddingRight: size.target - space.md },
  copy: { position: 'absolute', top: 0, right: space.xs },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    marginBottom: -space.sm,
    borderRadius: radius.control,
  },
});
