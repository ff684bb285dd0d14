import { createContext } from 'react';
import type { ToolId } from '@/constants/routes';

/** Set around a tool's first screen, whose header shows its title and favourite star. */
export const ToolContext = createContext<{ id: ToolId; title: string } | undefined>(undefined);
