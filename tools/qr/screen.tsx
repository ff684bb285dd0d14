import { useState, type ReactNode } from 'react';
import type { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useKept } from '@/hooks/use-kept';
import { maxCharacters, readCode, type Code } from './code';
import { saveImage, shareImage } from './export';
import { ExportCopy } from './export-copy';
import { Preview } from './preview';

type Export = { code: Code; send: (view: View) => Promise<void> };

export function QrScreen(): ReactNode {
  const [text, setText] = useKept('qr', 'text', '', { memoryOnly: true });
  const [exporting, setExporting] = useState<Export>();
  const { value: code, reason } = readCode(text);
  const startExport = useLatestCallback((send: Export['send']): void => {
    if (code && !exporting) setExporting({ code, send });
  });

  const hint = reason ? 'No code for this text' : 'Type or paste text or a link to see its code';
  return (
    <>
      {exporting && (
        <ExportCopy
          code={exporting.code}
          onDrawn={(view) => void exporting.send(view).then(() => setExporting(undefined))}
        />
      )}
      <Screen answer={<Preview code={code} hint={hint} />} clears="qr">
        <TextField
          label="Text"
          lines={3}
          limit={maxCharacters}
          limitMessage="Use at most 1,000 characters. The text is unchanged."
          placeholder="Text or a link"
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          value={text}
          onChangeText={setText}
          error={reason}
        />
        <Row wrap gap="md" align="flex-start">
          <Button
            grow
            icon="save-alt"
            label="Save to Photos"
            disabled={!code}
            onPress={() => startExport(saveImage)}
          />
          <Button
            grow
            variant="plain"
            icon="share"
            label="Share"
            disabled={!code}
            onPress={() => startExport(shareImage)}
          />
        </Row>
      </Screen>
    </>
  );
}
