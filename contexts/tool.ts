import { createContext, type ReactNode } from 'react';
import type { ToolId } from '@/constants/routes';

/** Set around a tool's first screen, whose header shows its title and favourite star. */
export const ToolContext = createContext<{ id: ToolId; title: string } | undefined>(undefined);

/** What a header shows of the other tools. The app supplies it, since the kit knows no tool. */
export const OtherToolsContext = createContext<{ switcher?: ReactNode; strips?: ReactNode }>({});
