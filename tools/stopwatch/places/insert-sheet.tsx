import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet, FormTextField } from '@/components/form-sheet';
import { showToast } from '@/components/ui/toast';
import { checkName } from '@/lib/text/short-name';
import type { Run } from '../rules/run';
import { maxMarks } from '../rules/timing';
import { insertMark } from '../store/marks';
import { markLimitMessage } from '../text/kinds';
import { readDuration } from '../text/read-time';
import { timeText } from '../text/time';

function checkTime(text: string, run: Run): string | undefined {
  const { value, reason } = readDuration(text);
  if (run.marks.length >= maxMarks) return markLimitMessage(run.plan, false);
  if (!value) return reason ?? 'Enter their time, like 6:20.6';
  return value > run.totalMs ? `The clock stopped at ${timeText(run.totalMs)}` : undefined;
}

/** Adds a finisher who was missed. Their time decides their place. */
export function InsertSheet({ run, onClose }: { run: Run; onClose: () => void }): ReactNode {
  const { control, handleSubmit } = useForm({ defaultValues: { time: '', name: '' } });
  const save = handleSubmit(({ time, name }) => {
    const atMs = readDuration(time).value ?? 0;
    onClose();
    showToast(`Finisher inserted at ${timeText(atMs)}`, insertMark(run.id, atMs, name));
  });
  return (
    <FormSheet title="Insert a finisher" control={control} onSave={save} onClose={onClose}>
      <FormTextField
        control={control}
        name="time"
        label="Time"
        placeholder="6:20.6"
        keyboardType="numbers-and-punctuation"
        autoFocus
        check={(text) => checkTime(text, run)}
      />
      <FormTextField
        control={control}
        name="name"
        label="Name or bib"
        check={checkName}
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
    </FormSheet>
  );
}
