import { Fragment, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { LongTextField } from '@/components/long-text-field';
import { copyWithNotice } from '@/components/share';
import { HeroCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Row, Rule, Stack } from '@/components/ui/layout';
import { usePanes } from '@/components/ui/panes';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useKept } from '@/hooks/use-kept';
import { previewOf } from '@/lib/text/preview';
import { caseForms, type CaseForm } from './forms';

/** Only this much is converted at each key. */
const previewCharacters = 200;

// The field comes first here: six answers that grow with each key would push it off the screen.
export function CaseScreen(): ReactNode {
  const [text, setText] = useKept('case', 'text', '', { memoryOnly: true });
  const { twoPanes } = usePanes();
  const copy = useLatestCallback((form: CaseForm) => void copyWithNotice(form.convert(text)));
  return (
    <Screen
      aside={<LongTextField value={text} onChangeText={setText} lines={twoPanes ? 8 : 4} />}
      clears="case"
    >
      <Forms {...previewOf(text, previewCharacters)} onCopy={copy} />
    </Screen>
  );
}

type FormsProps = { start: string; shortened: boolean; onCopy: (form: CaseForm) => void };

function Forms({ start, shortened, onCopy }: FormsProps): ReactNode {
  if (start === '') {
    return (
      <EmptyState
        icon="text-fields"
        title="No text yet"
        message="Type or paste text to see it in six cases, each ready to copy."
      />
    );
  }
  return (
    <HeroCard>
      {shortened && <Text variant="caption">Previews are shortened. Copy takes all the text.</Text>}
      {caseForms.map((form, index) => (
        <Fragment key={form.name}>
          {(index > 0 || shortened) && <Rule />}
          <FormRow
            form={form}
            preview={form.convert(start) + (shortened ? '…' : '')}
            onCopy={onCopy}
          />
        </Fragment>
      ))}
    </HeroCard>
  );
}

type RowProps = Pick<FormsProps, 'onCopy'> & { form: CaseForm; preview: string };

function FormRow({ form, preview, onCopy }: RowProps): ReactNode {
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
        onPress={() => onCopy(form)}
      />
    </Row>
  );
}
