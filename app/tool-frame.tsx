import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { isTab } from '@/constants/routes';
import { HueScope } from '@/contexts/theme';
import { ToolContext } from '@/contexts/tool';
import { recordToolUse } from '@/lib/tool-prefs';
import type { Tool } from '@/tools/registry';

type Props = { tool: Tool; first: boolean; children: ReactNode };

/** Gives a tool's screens their hue, and keeps a crash in one from reaching the others. */
export function ToolFrame({ tool, first, children }: Props): ReactNode {
  useEffect(() => {
    if (first) recordToolUse(tool.id);
  }, [tool, first]);

  const crashed = ({ resetErrorBoundary }: FallbackProps): ReactNode => (
    <Screen title={tool.title} inTabs={first && isTab(tool.id)}>
      <EmptyState
        icon="build"
        title="This tool hit a problem"
        message="What you have saved is untouched, and the other tools still work."
        action={<Button label="Try again" onPress={() => resetErrorBoundary()} />}
      />
    </Screen>
  );
  return (
    <HueScope hue={tool.hue}>
      <ToolContext value={first ? tool : undefined}>
        <ErrorBoundary fallbackRender={crashed}>{children}</ErrorBoundary>
      </ToolContext>
    </HueScope>
  );
}
