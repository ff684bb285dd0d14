import { createElement, type ComponentType, type ReactNode } from 'react';
import type { ToolId } from '@/constants/routes';
import { HueScope } from '@/contexts/theme';
import { tools } from '@/tools/registry';
import { AfterFirstPaint } from './first-paint';
import { SelfHealing } from './self-healing';

export function Watchers(): ReactNode {
  return <EveryTool part="watcher" />;
}

export function RunningStrips({ except }: { except?: ToolId }): ReactNode {
  return <EveryTool part="strip" except={except} />;
}

function EveryTool({ part, except }: { part: 'watcher' | 'strip'; except?: ToolId }): ReactNode {
  return (
    <AfterFirstPaint>
      {tools.map((tool) => {
        const load = tool[part];
        return (
          load &&
          tool.id !== except && (
            <SelfHealing key={tool.id}>
              <HueScope hue={tool.hue}>
                <Loaded load={load} />
              </HueScope>
            </SelfHealing>
          )
        );
      })}
    </AfterFirstPaint>
  );
}

function Loaded({ load }: { load: () => ComponentType }): ReactNode {
  return createElement(load());
}
