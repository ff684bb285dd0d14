import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { font, size, space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { widthInEms } from '@/lib/text/fit';
import { copyWithNotice } from './share';
import { HeroCard, heroInset } from './ui/card';
import { IconButton } from './ui/icon-button';
import { KeptRoom } from './ui/kept-room';
import { Row, Rule, useContentWidth } from './ui/layout';
import { AnswerPinned } from './ui/screen';
import { FitText, fittedSize, lineHeightAt, lineHeightOf, scaledSize, Text } from './ui/text';

/** A detail keeps its place while it has no value, so the fields below do not jump. */
export type Detail = { label: string; value: string | undefined };

type Props = {
  caption: string;
  /** Undefined when there is no answer. */
  value: string | undefined;
  /** What to do to get an answer. It stands in the answer's place. */
  hint?: string;
  /** A sentence under the answer. Naming it keeps a line for it, even while it is undefined. */
  note?: string;
  noteLines?: number;
  /** Shows the note above the keyboard too. */
  pinNote?: boolean;
  details?: readonly Detail[];
  /** What Copy gives, in place of the value as shown. */
  copy?: string;
  onCopy?: () => void;
  /** For words rather than a number: long text wraps, and then scrolls, within the same room. */
  wrap?: boolean;
  /** Never read aloud unless the user moves to it. */
  silent?: boolean;
  /** Ends the card, under a rule. */
  footer?: ReactNode;
  /** Draws the value in place of the card's own text. */
  children?: ReactNode;
  testID?: string;
};

const roomForCopy = size.target - space.md;

export function ResultCard(props: Props): ReactNode {
  const { caption, value, hint, note, details, copy, onCopy, footer, testID = 'result' } = props;
  const pinned = use(AnswerPinned);
  const { textScale } = useTheme();
  const width = useContentWidth().width - heroInset;
  useAnnouncement(value === undefined || props.silent ? undefined : `${caption}: ${value}`);

  const variant = pinned ? 'large' : 'display';
  const noteLines = pinned
    ? Number(props.pinNote ?? 0)
    : (props.noteLines ?? Number('note' in props));
  const wrapsWhenLarge = pinned ? 1 : Math.round(textScale);
  const captionSize = Math.min(
    ...caption.split(' ').map((word) => fittedSize(word, width - roomForCopy, 'label', textScale)),
  );
  return (
    <HeroCard compact={pinned}>
      <Text variant="label" size={captionSize} style={styles.caption}>
        {caption}
      </Text>
      <KeptRoom height={lineHeightOf(variant, textScale)} style={styles.answer}>
        {value === undefined ? (
          <>
            <View testID={testID} style={StyleSheet.absoluteFill} />
            <Text variant={pinned ? 'caption' : 'body'}>
              {hint ?? 'The answer appears as you type'}
            </Text>
          </>
        ) : (
          (props.children ?? (
            <Answer
              value={value}
              variant={variant}
              width={width}
              wrap={props.wrap}
              testID={testID}
            />
          ))
        )}
      </KeptRoom>
      {noteLines > 0 && (
        <KeptRoom height={noteLines * wrapsWhenLarge * lineHeightOf('caption', textScale)}>
          {value !== undefined && note ? <Text variant="caption">{note}</Text> : null}
        </KeptRoom>
      )}
      {!pinned && details && <Details details={details} width={width} />}
      {!pinned && footer && (
        <>
          <Rule />
          {footer}
        </>
      )}
      <IconButton
        icon="content-copy"
        label="Copy"
        onPress={onCopy ?? (() => void copyWithNotice(copy ?? value ?? ''))}
        style={pinned || value === undefined ? styles.hidden : styles.copy}
      />
    </HeroCard>
  );
}

type AnswerProps = Pick<Props, 'wrap' | 'testID'> & {
  value: string;
  variant: 'large' | 'display';
  width: number;
};

// Lines that break between words are never quite full.
const lineFullness = 0.9;

function Answer({ value, variant, width, wrap, testID }: AnswerProps): ReactNode {
  const { textScale } = useTheme();
  const oneLineSize = fittedSize(value, width, variant, textScale);
  if (!wrap || oneLineSize >= scaledSize('large', textScale)) {
    return (
      <Text variant={variant} size={oneLineSize} numberOfLines={1} testID={testID}>
        {value}
      </Text>
    );
  }
  const maxHeight = lineHeightOf(variant, textScale);
  const ems = widthInEms(value);
  const sizes = (['large', 'figure', 'name'] as const).map((each) => scaledSize(each, textScale));
  const fitting = sizes.find(
    (each) => Math.ceil((ems * each) / (width * lineFullness)) * lineHeightAt(each) <= maxHeight,
  );
  return (
    <ScrollView nestedScrollEnabled tabIndex={0} style={{ maxHeight, flexGrow: 0 }}>
      <Text variant="figure" size={fitting ?? sizes.at(-1)} testID={testID}>
        {value}
      </Text>
    </ScrollView>
  );
}

function Details({ details, width }: { details: readonly Detail[]; width: number }): ReactNode {
  return (
    <>
      <Rule />
      <Row wrap gap="md" style={styles.details}>
        {details.map((detail) => (
          <DetailColumn key={detail.label} {...detail} widest={width} />
        ))}
      </Row>
    </>
  );
}

function DetailColumn({ label, value, widest }: Detail & { widest: number }): ReactNode {
  const { textScale } = useTheme();
  const shown = value ?? '–';
  const labelWidth =
    widthInEms(label.toUpperCase()) * scaledSize('label', textScale) + label.length;
  // A value shrinks as far as its label's size before it takes a new line and moves the form.
  const needed = Math.max(widthInEms(shown) * scaledSize('label', textScale), labelWidth) + 1;
  return (
    <View
      accessible
      testID={`detail-${label}`}
      style={[styles.detail, { minWidth: Math.min(needed, widest) }]}
    >
      <Text variant="label">{label}</Text>
      <FitText variant="figure" style={value === undefined && styles.noValue}>
        {shown}
      </FitText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: space.xs, paddingRight: roomForCopy },
  copy: { position: 'absolute', top: 0, right: 0 },
  // Cheaper than mounting the button at the key that completes an answer.
  hidden: { display: 'none' },
  answer: { justifyContent: 'center' },
  noValue: { fontFamily: font.medium },
  details: { paddingTop: space.xs },
  detail: { flexGrow: 1, flexBasis: 0, gap: space.xs },
});
