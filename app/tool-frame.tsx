import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { StripRow } from '@/components/ui/strip';
import { isTab } from '@/constants/routes';
import { HueScope } from '@/contexts/theme';
import { OtherToolsContext, ToolContext } from '@/contexts/tool';
import { clearKept } from '@/lib/kept';
import type { Tool } from '@/tools/registry';
import { RunningStrips } from './running';
import { SwitchTool } from './switch-tool';

type Props = { tool: Tool; first: boolean; children: ReactNode };

/** Gives a tool's screens their hue, and keeps a crash in one from reaching the others. */
export function ToolFrame({ tool, first, children }: Props): ReactNode {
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
  const otherTools = {
    switcher: <SwitchTool from={tool.id} />,
    strips: (
      <StripRow>
        <RunningStrips except={tool.id} />
      </StripRow>
    ),
  };
  return (
    <HueScope hue={tool.hue}>
      <ToolContext value={first ? tool : undefined}>
        <OtherToolsContext value={otherTools}>
          {/* A kept value must not lock a tool for good. */}
          <ErrorBoundary fallbackRender={crashed} onReset={() => clearKept(tool.id)}>
            {children}
          </ErrorBoundary>
        </OtherToolsContext>
      </ToolContext>
    </HueScope>
  );
}
