import { use, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { widthInEms } from '@/lib/text/fit';
import { copyWithNotice } from './share';
import { HeroCard, heroInset } from './ui/card';
import { IconButton } from './ui/icon-button';
import { Row, Rule, useContentWidth } from './ui/layout';
import { AnswerPinned } from './ui/screen';
import { FitText, fittedSize, scaledSize, Text, typeFace } from './ui/text';

/** A detail keeps its place while it has no value, so the fields below do not jump. */
export type Detail = { label: string; value: string | undefined };

type Props = {
  caption: string;
  /** Undefined when there is no answer. */
  value: string | undefined;
  /** What to do to get an answer. */
  hint?: string;
  /** A sentence under the answer. */
  note?: string;
  details?: readonly Detail[];
  /** For words rather than a number: long text wraps instead of shrinking further. */
  wrap?: boolean;
  /** Never read aloud unless the user moves to it. */
  silent?: boolean;
};

const noAnswer = '–';
const roomForCopy = size.target - space.md;

export function ResultCard({
  caption,
  value,
  hint,
  note,
  details,
  wrap,
  silent,
}: Props): ReactNode {
  const pinned = use(AnswerPinned);
  const { textScale } = useTheme();
  const width = useContentWidth().width - heroInset;
  useAnnouncement(value === undefined || silent ? undefined : `${caption}: ${value}`);
  // The answer is painted before the words and details under it are.
  const words = useDeferredValue(value === undefined ? hint : note);
  const settledDetails = useDeferredValue(details);

  const shown = value ?? noAnswer;
  const variant = pinned ? 'large' : 'display';
  const { lineHeight } = typeFace(variant, scaledSize(variant, textScale));
  const wraps =
    wrap && fittedSize(shown, width, variant, textScale) < scaledSize('figure', textScale);
  const captionSize = Math.min(
    ...caption.split(' ').map((word) => fittedSize(word, width - roomForCopy, 'label', textScale)),
  );
  return (
    <HeroCard compact={pinned}>
      <Text variant="label" size={captionSize} style={styles.caption}>
        {caption}
      </Text>
      {wraps ? (
        <Text
          variant="figure"
          testID="result"
          numberOfLines={pinned ? 2 : undefined}
          // As tall as the one-line answer, so that the controls below stay under the thumb.
          style={[styles.wrapped, !pinned && { minHeight: lineHeight }]}
        >
          {shown}
        </Text>
      ) : (
        <FitText variant={variant} width={width} testID="result">
          {shown}
        </FitText>
      )}
      {!pinned && words ? <Text variant="caption">{words}</Text> : null}
      {!pinned && settledDetails && <Details details={settledDetails} width={width} />}
      <IconButton
        icon="content-copy"
        label="Copy"
        onPress={() => void copyWithNotice(shown)}
        style={pinned || value === undefined ? styles.hidden : styles.copy}
      />
    </HeroCard>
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

function DetailColumn({ label, value = noAnswer, widest }: Detail & { widest: number }): ReactNode {
  const { textScale } = useTheme();
  const valueSize = fittedSize(value, widest, 'figure', textScale);
  const labelWidth =
    widthInEms(label.toUpperCase()) * scaledSize('label', textScale) + label.length;
  const needed = Math.max(widthInEms(value) * valueSize, labelWidth) + 1;
  return (
    <View
      accessible
      testID={`detail-${label}`}
      style={[styles.detail, { minWidth: Math.min(needed, widest) }]}
    >
      <Text variant="label">{label}</Text>
      <Text variant="figure" size={valueSize}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: space.xs, paddingRight: roomForCopy },
  copy: { position: 'absolute', top: 0, right: 0 },
  // Cheaper than mounting the button at the key that completes an answer.
  hidden: { display: 'none' },
  wrapped: { paddingVertical: space.sm },
  details: { paddingTop: space.xs },
  detail: { flexGrow: 1, flexBasis: 0, gap: space.xs },
});
