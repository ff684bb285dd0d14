import { useEffect } from 'react';
import type { ToolId } from '@/constants/routes';
import { useInView } from '@/hooks/use-in-view';
import { useLocalClock } from '@/hooks/use-local-clock';
import type { LocalClock } from '@/lib/device/local-clock';
import type { Glance, GlanceSource } from '@/lib/home/glance';
import { createSignal, type Signal } from '@/lib/signal';
import { tools } from '@/tools/registry';

const glances = new Map<ToolId, Signal<Glance | undefined>>();

export function glanceOf(id: ToolId): Signal<Glance | undefined> {
  const glance = glances.get(id) ?? createSignal<Glance | undefined>(undefined);
  glances.set(id, glance);
  return glance;
}

/** A fault in one tool's data costs its tile the figure, and leaves Home standing. */
function readSafely(source: GlanceSource, clock: LocalClock): Glance | undefined {
  try {
    return source.read(clock);
  } catch {
    return undefined;
  }
}

function follow(id: ToolId, source: GlanceSource, clock: LocalClock): (() => void)[] {
  const glance = glanceOf(id);
  function update(): void {
    const shown = glance.get();
    const next = readSafely(source, clock);
    if (next?.figure !== shown?.figure || next?.caption !== shown?.caption) glance.set(next);
  }
  update();
  return source.follows.map((subscribe) => subscribe(update));
}

/** Keeps the tiles' figures current while its screen is in view, so covered tiles never redraw. */
export function GlanceFeed(): null {
  const inView = useInView();
  const clock = useLocalClock();
  useEffect(() => {
    if (!inView) return;
    const stops = tools.flatMap(({ id, glance }) => (glance ? follow(id, glance(), clock) : []));
    return () => stops.forEach((stop) => stop());
  }, [inView, clock]);
  return null;
}
