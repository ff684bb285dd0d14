import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row, Rule, Stack } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { useQuery } from '@/hooks/use-query';
import { offerUndo } from './notices';
import { shareChecked } from './rules';
import { clearChecked, uncheckAll } from './store/items';
import { listsQuery } from './store/queries';
import { progressText } from './wording';

/** It follows the list by itself, so that its counts change without the rows being drawn again. */
export function Summary({ id, ruled }: { id: string; ruled: boolean }): ReactNode {
  const list = useQuery(listsQuery)?.find((each) => each.id === id);
  if (!list) return null;
  return (
    <Stack gap="sm">
      <Text variant="large" role="heading" aria-level={2}>
        {list.title}
      </Text>
      {list.itemCount > 0 && <ProgressBar fraction={shareChecked(list)} />}
      <Text variant="caption" tone="quiet">
        {`${list.pinned ? 'Pinned · ' : ''}${progressText(list)}`}
      </Text>
      {list.archived ? (
        <Banner icon="archive" message="Archived. Unarchive it to make changes." />
      ) : (
        list.itemCount > 0 && <CheckedActions id={id} disabled={list.checkedCount === 0} />
      )}
      {ruled && <Rule />}
    </Stack>
  );
}

function CheckedActions({ id, disabled }: { id: string; disabled: boolean }): ReactNode {
  const look = { grow: true, variant: 'plain', disabled } as const;
  return (
    <Row wrap>
      <Button
        {...look}
        label="Uncheck all"
        onPress={() => offerUndo('unchecked', uncheckAll(id))}
      />
      <Button
        {...look}
        label="Clear checked"
        onPress={() => offerUndo('deleted', clearChecked(id))}
      />
    </Row>
  );
}
