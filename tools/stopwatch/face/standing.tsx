import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { fills, ink } from '@/constants/palette';
import { radius, space, stroke } from '@/constants/tokens';
import { OnFill } from '@/contexts/theme';
import { plural } from '@/lib/text/plural';
import { gapsToTarget, raceGapMs, raceProgress, type Run } from '../rules/run';
import { raceText } from '../text/figures';
import { aheadOrBehind, shortTime } from '../text/time';

type Props = { run: Run; rival: Run | undefined; finished: boolean };
type Note = { text: string; gapMs?: number };

function notesOn({ run, rival, finished }: Props): Note[] {
  const { plan } = run;
  const last = run.lanes[0].laps.at(-1);
  const progress = raceProgress(run);
  const notes: Note[] = [];
  if (progress) {
    const { lapsToGo, projectedMs } = progress;
    const due = projectedMs === undefined ? '' : ` · Projected\u00A0${shortTime(projectedMs)}`;
    notes.push({ text: lapsToGo > 0 ? `${plural(lapsToGo, 'lap')} to go${due}` : 'Finished' });
  }
  if (plan.targetMs !== null) {
    const gapMs = last && gapsToTarget(plan, last)?.totalMs;
    notes.push({
      text: `Target ${gapMs === undefined ? shortTime(plan.targetMs) : aheadOrBehind(gapMs)}`,
      gapMs,
    });
  }
  if (rival)
    notes.push({
      text: `Race ${raceText(run, rival, finished)}`,
      gapMs: raceGapMs(run, rival, finished),
    });
  return notes;
}

/** How the run stands at its last split: against its distance, its target and its rival. */
export function Standing(props: Props): ReactNode {
  const notes = notesOn(props);
  if (notes.length === 0) return null;
  const fontSize = 15 - notes.length;
  // A line for each note, since each has that much less width. No new figure can then move the tabs.
  const height = notes.length * Math.ceil(1.25 * fontSize) + space.sm;
  return (
    <Row gap="xs">
      <OnFill>
        {notes.map(({ text, gapMs }, index) => (
          <View
            key={index}
            style={[
              styles.note,
              {
                height,
                backgroundColor: fills[gapMs === undefined ? 'plain' : gapMs > 0 ? 'bad' : 'good'],
              },
            ]}
          >
            <Text variant="strong" size={fontSize} align="center">
              {text}
            </Text>
          </View>
        ))}
      </OnFill>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    borderWidth: stroke.thin,
    borderColor: ink,
    borderRadius: radius.control,
  },
});
