import { useDeferredValue, useState, type ReactNode } from 'react';
import { LongTextField } from '@/components/long-text-field';
import { copyWithNotice } from '@/components/share';
import { HeroCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Row, Rule, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { emptyTally, totalsOf, type Tally } from '@/lib/text/tally';
import { caseForms, type CaseForm } from './forms';
import { previewOf } from './preview';

// The field comes first here: six answers that grow with each key would push it off the screen.
export function CaseScreen(): ReactNode {
  const [tally, setTally] = useState<Tally>(emptyTally);
  // A key is painted before its six forms are.
  const settled = useDeferredValue(tally);
  return (
    <Screen>
      <LongTextField tally={tally} setTally={setTally} lines={4} />
      {totalsOf(settled) && <Forms text={settled.text} />}
    </Screen>
  );
}

function Forms({ text }: { text: string }): ReactNode {
  const { start, shortened } = previewOf(text);
  if (start === '') {
    return (
      <EmptyState
        icon="text-fields"
        title="No text yet"
        message="Type or paste above to see it in six cases, each ready to copy."
      />
    );
  }
  return (
    <HeroCard>
      {shortened && <Text variant="caption">Previews are shortened. Copy takes all the text.</Text>}
      {caseForms.map((form, index) => (
        <Stack key={form.name} gap="xs">
          {(index > 0 || shortened) && <Rule />}
          <FormRow form={form} text={text} start={start} shortened={shortened} />
        </Stack>
      ))}
    </HeroCard>
  );
}

type RowProps = { form: CaseForm; text: string; start: string; shortened: boolean };

function FormRow({ form, text, start, shortened }: RowProps): ReactNode {
  const converted = form.convert(start);
  const preview = shortened ? `${converted}…` : converted;
  return (
    <Row align="flex-start">
      <Stack gap="none" grow accessible>
        <Text variant="name">{form.name}</Text>
        <Text testID={`form-${form.name}`}>{preview || 'No letters or digits'}</Text>
      </Stack>
      <IconButton
        icon="content-copy"
        label={`Copy ${form.name}`}
        disabled={preview === ''}
        onPress={() => void copyWithNotice(form.convert(text))}
      />
    </Row>
  );
}
