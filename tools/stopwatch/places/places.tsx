import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Row, Stack } from '@/components/ui/layout';
import { TextScaleLimit } from '@/contexts/theme';
import { InsertSheet } from './insert-sheet';
import { NamingSheet } from './naming-sheet';
import { PlaceList } from './place-list';
import type { RowsProps } from '../laps/lap-list';
import type { Lap } from '../rules/timing';

/** A finish line's results, and the ways to mend them afterwards. */
export function Places({ run, width, running }: Omit<RowsProps, 'onPress'>): ReactNode {
  const [sheet, setSheet] = useState<Lap | 'insert'>();
  const close = (): void => setSheet(undefined);
  const { laps } = run.lanes[0];
  return (
    <Stack gap="sm" grow>
      {!running && (
        <TextScaleLimit max={1.2}>
          <Row>
            <Button
              variant="plain"
              grow
              icon="edit"
              label="Add names"
              disabled={laps.length === 0}
              onPress={() => setSheet(laps.find(({ mark }) => mark.name === '') ?? laps[0])}
            />
            <Button
              variant="plain"
              grow
              icon="add"
              label="Insert a finisher"
              title="Insert"
              onPress={() => setSheet('insert')}
            />
          </Row>
        </TextScaleLimit>
      )}
      <TextScaleLimit max={1.25}>
        <PlaceList run={run} width={width} running={running} onPress={setSheet} />
      </TextScaleLimit>
      {sheet === 'insert' ? (
        <InsertSheet run={run} onClose={close} />
      ) : (
        sheet && <NamingSheet run={run} from={sheet} onClose={close} />
      )}
    </Stack>
  );
}
