import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import type { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { byteLength, checkText, planCode, type Code } from './code';
import { saveImage, shareImage } from './export';
import { ExportCopy } from './export-copy';
import { Preview } from './preview';

// A longer text takes more than a frame to encode, so its code waits for a pause in the typing.
const instantBytes = 100;
const typingPauseMs = 400;

type Export = { code: Code; send: (view: View) => Promise<void> };

export function QrScreen(): ReactNode {
  const [text, setText] = useState('');
  const [textAtPause, setTextAtPause] = useState('');
  const [exporting, setExporting] = useState<Export>();
  useEffect(() => {
    const timeout = setTimeout(() => setTextAtPause(text), typingPauseMs);
    return () => clearTimeout(timeout);
  }, [text]);

  const fault = checkText(text);
  const usable = !fault && text.trim() !== '';
  // A key is painted before its code is.
  const drawn = useDeferredValue(
    usable && (text === textAtPause || byteLength(text) <= instantBytes) ? text : undefined,
  );
  const plan = drawn === undefined ? undefined : planCode(drawn);
  const error = plan?.ok === false ? plan.error : fault;
  const ready = usable && !error;

  function startExport(send: Export['send']): void {
    const latest = planCode(text);
    if (latest.ok && !exporting) setExporting({ code: latest.value, send });
  }

  const hint = ready
    ? 'Drawing your code…'
    : error
      ? 'No code for this text'
      : 'Type or paste text or a link to see its code';
  return (
    <>
      {exporting && (
        <ExportCopy
          code={exporting.code}
          onDrawn={(view) => void exporting.send(view).then(() => setExporting(undefined))}
        />
      )}
      <Screen answer={<Preview code={plan?.ok ? plan.value : undefined} hint={hint} />}>
        <TextField
          label="Text"
          lines={3}
          placeholder="Text or a link"
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          error={error}
        />
        <Row wrap gap="md" align="flex-start">
          <Button
            grow
            icon="save-alt"
            label="Save to Photos"
            disabled={!ready}
            onPress={() => startExport(saveImage)}
          />
          <Button
            grow
            variant="plain"
            icon="share"
            label="Share"
            disabled={!ready}
            onPress={() => startExport(shareImage)}
          />
        </Row>
      </Screen>
    </>
  );
}
