import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Icon, type IconName } from './icon';
import { useContentWidth } from './layout';
import { ProgressBar } from './progress';
import { fittedSize, Text } from './text';
import { scrollGraceMs, Touchable } from './touchable';

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Shown before the text in place of an icon. */
  leading?: ReactNode;
  /** A short figure at the end of the row. */
  value?: string;
  /** A bar under the words, from 0 to 1. */
  progress?: number;
  /** Buttons after the row, outside its own press area. */
  actions?: ReactNode;
  /** Shortens a long title, for rows that open the whole of it. */
  titleLines?: number;
  onPress?: () => void;
  testID?: string;
};

export function ListRow({
  title,
  detail,
  icon,
  leading,
  value,
  progress,
  actions,
  titleLines,
  onPress,
  testID,
}: Props): ReactNode {
  const { colours, textScale } = useTheme();
  const room = useContentWidth().width - 2 * space.xs;
  const content = (
    <>
      {icon ? <Icon name={icon} /> : leading}
      <View style={styles.words}>
        <View style={[styles.main, { flexBasis: `${Math.min(45 * textScale, 100)}%` }]}>
          <Text variant="strong" numberOfLines={titleLines}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" tone="quiet">
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text
            variant="figure"
            size={fittedSize(value, room, 'figure', textScale)}
            style={styles.value}
          >
            {value}
          </Text>
        ) : null}
        {progress !== undefined && (
          <View style={styles.progress}>
            <ProgressBar fraction={progress} />
          </View>
        )}
      </View>
    </>
  );
  return (
    <View style={[styles.row, { borderColor: colours.hairline }]} testID={testID}>
      {onPress ? (
        <Touchable
          label={[title, detail, value].filter(Boolean).join(', ')}
          onPress={onPress}
          unstable_pressDelay={scrollGraceMs}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  progress: { width: '100%', paddingVertical: space.xs },
  main: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, maxWidth: '100%' },
});
