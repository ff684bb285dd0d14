import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { watchOffline } from '@/lib/device/network';
import { ecbSource } from './ecb-source';
import { refreshRates, type RefreshFailure } from './store';

type Props = {
  /** The day of the stored rates as it is shown, if there are any. */
  day: string | undefined;
};

const failures: Record<RefreshFailure, string> = {
  offline: "You're offline",
  error: "Couldn't update rates",
};

/** How old the rates are, and the button that fetches new ones. */
export function RefreshPanel({ day }: Props): ReactNode {
  const [offline, setOffline] = useState(false);
  const [attempt, setAttempt] = useState<'busy' | RefreshFailure>();
  useEffect(
    () =>
      watchOffline((nowOffline) => {
        setOffline(nowOffline);
        if (!nowOffline) setAttempt((last) => (last === 'offline' ? undefined : last));
      }),
    [],
  );

  const busy = attempt === 'busy';
  async function refresh(): Promise<void> {
    if (busy) return;
    setAttempt('busy');
    const outcome = await refreshRates(ecbSource);
    setAttempt(outcome === 'offline' || outcome === 'error' ? outcome : undefined);
    if (outcome === 'ok') showToast('Rates updated');
  }

  const status = day
    ? `Rates from ${day.replaceAll(' ', '\u00a0')}${offline ? ', offline' : ''}`
    : 'No rates yet — tap Refresh while online';
  return (
    <Field
      label="Rates"
      hideLabel
      messageLines={1}
      error={attempt && !busy ? failures[attempt] : undefined}
    >
      <Row wrap gap="md">
        <Column>
          <Text variant="strong">{busy ? 'Updating rates…' : status}</Text>
        </Column>
        <Button label="Refresh" icon="refresh" aria-busy={busy} onPress={() => void refresh()} />
      </Row>
    </Field>
  );
}
