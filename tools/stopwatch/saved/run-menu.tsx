import { useState, type ReactNode } from 'react';
import { NameSheet } from '@/components/name-sheet';
import { MenuButton } from '@/components/ui/menu';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { checkName } from '@/lib/text/short-name';
import { MendSheet } from './mend-sheet';
import { useTakeOver } from './use-take-over';
import { ComparePicker } from '../picker/run-picker';
import { isSolo } from '../rules/plan';
import { unfinishedMs, type Run } from '../rules/run';
import { ShareMenu } from '../sharing/share-menu';
import { continueRun, raceAgainst, runAgain } from '../store/plan';
import { sessionQuery } from '../store/queries';
import { deleteRun, endAtLastLap, renameRun } from '../store/runs';

export function RunMenu({ run }: { run: Run }): ReactNode {
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<'rename' | 'mend' | 'compare' | 'share'>();
  const close = (): void => setSheet(undefined);
  const solo = isSolo(run.plan);
  const carryOn = useTakeOver(() => continueRun(run));
  const newRace = useTakeOver(() => {
    runAgain({ ...run, name: '' });
    raceAgainst(run.id);
  });

  /** A stopwatch set for another kind takes this run's plan. */
  function race(): void {
    if (sessionQuery.peek()?.plan.kind !== run.plan.kind) return newRace.takeOver();
    raceAgainst(run.id);
    navigation.popTo('stopwatch');
  }
  function remove(): void {
    navigation.goBack();
    showToast('Run deleted', deleteRun(run));
  }
  return (
    <>
      <MenuButton
        title="Saved run"
        items={[
          { label: 'Rename', icon: 'edit', onPress: () => setSheet('rename') },
          run.plan.kind !== 'finish' && {
            label: 'Distance and target',
            icon: 'tune',
            onPress: () => setSheet('mend'),
          },
          unfinishedMs(run) > 0 && {
            label: 'Drop the unfinished time',
            icon: 'content-cut',
            onPress: () => showToast('Unfinished time dropped', endAtLastLap(run)),
          },
          { label: 'Continue', icon: 'play-arrow', onPress: carryOn.takeOver },
          solo && { label: 'Race this run', icon: 'sports-score', onPress: race },
          solo && { label: 'Compare', icon: 'compare-arrows', onPress: () => setSheet('compare') },
          { label: 'Share', icon: 'share', onPress: () => setSheet('share') },
          { label: 'Delete', icon: 'delete', onPress: remove },
        ]}
      />
      {sheet === 'rename' && (
        <NameSheet
          title="Rename run"
          label="Run name"
          name={run.name}
          check={checkName}
          onSave={(name) => renameRun(run, name)}
          onClose={close}
        />
      )}
      {sheet === 'mend' && <MendSheet id={run.id} onClose={close} />}
      {sheet === 'compare' && <ComparePicker id={run.id} onClose={close} />}
      {sheet === 'share' && <ShareMenu run={run} onClose={close} />}
      {carryOn.question}
      {newRace.question}
    </>
  );
}
