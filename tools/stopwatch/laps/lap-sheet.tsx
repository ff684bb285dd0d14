import type { ReactNode } from 'react';
import { NameSheet } from '@/components/name-sheet';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Heading, Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { checkName } from '@/lib/text/short-name';
import { briefRemarks } from './remarks';
import type { Run } from '../rules/run';
import type { Lane, Lap } from '../rules/timing';
import { moveMark, nameMarks, removeMark } from '../store/marks';
import { lapTitle } from '../text/kinds';
import { timeText } from '../text/time';

type Props = { run: Run; lap: Lap; rival: Run | undefined; onClose: () => void };

/** Names a lap or rep, removes it, or gives it to another person. */
export function LapSheet({ run, lap, rival, onClose }: Props): ReactNode {
  const { mark } = lap;
  const title = [run.lanes[mark.person]?.name, lapTitle(run.plan, lap.number)]
    .filter(Boolean)
    .join(', ');
  const others = run.lanes.filter(({ person }) => person !== mark.person);
  const merges = run.plan.kind === 'laps';

  function remove(): void {
    onClose();
    showToast(`${title} ${merges ? 'merged into the next' : 'removed'}`, removeMark(run.id, mark));
  }
  function moveTo({ person, name }: Lane): void {
    onClose();
    showToast(`Moved to ${name}`, moveMark(run.id, mark, person));
  }
  return (
    <NameSheet
      title={title}
      label="Lap name"
      name={mark.name}
      check={checkName}
      onSave={(name) => nameMarks(run.id, [{ mark, name }])}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="plain"
            icon={merges ? 'merge' : 'delete'}
            label={merges ? 'Merge into next lap' : 'Remove'}
            onPress={remove}
          />
          {others.length > 0 && (
            <>
              <Heading>Move to</Heading>
              <Row wrap>
                {others.map((lane) => (
                  <Button
                    key={lane.person}
                    variant="plain"
                    grow
                    label={`Move to ${lane.name}`}
                    title={lane.name}
                    onPress={() => moveTo(lane)}
                  />
                ))}
              </Row>
            </>
          )}
          <Text variant="caption" tone="quiet">
            {[timeText(lap.ms), ...briefRemarks(run.plan, lap, rival)].join(' · ')}
          </Text>
        </>
      }
    />
  );
}
