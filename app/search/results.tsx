import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { usePanes } from '@/components/ui/panes';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSignal } from '@/hooks/use-signal';
import { plural } from '@/lib/text/plural';
import { AnswerCard } from './answer-card';
import { Hits } from './hits';
import type { Found, Search } from './search';
import { openTool } from '../open-tool';
import { toggleWithFeedback } from '../tiles/favourite';
import { Section, SectionColumns } from '../tiles/section';
import { TileGrid } from '../tiles/tile-grid';

function summarise({ answer, tools, hits }: Found): string {
  if (answer) return `${answer.caption} ${answer.value ?? answer.note}`;
  const saved = hits.length > 0 ? ` and ${plural(hits.length, 'saved item')}` : '';
  return `${plural(tools.length, 'tool')}${saved} found`;
}

export function Results({ search }: { search: Search }): ReactNode {
  const found = useSignal(search.found);
  const { width } = usePanes();
  const { answer, tools, hits, terms, stored } = found;
  useAnnouncement(summarise(found));

  if (tools.length + hits.length === 0 && !stored) {
    return (
      <EmptyState
        icon="search-off"
        title="Nothing found"
        message="Try a job such as “laps”, a word from a note, or a question such as “5 km in miles”."
        action={<Button label="Show all tools" onPress={() => search.type('')} />}
      />
    );
  }
  const saved =
    stored === 'unreadable' ? (
      <Banner tone="error" message="Couldn't search your notes and lists." />
    ) : (
      hits.length > 0 && <Hits hits={hits} terms={terms} />
    );
  const [best] = tools;
  const offered = best && (
    <>
      {answer && <AnswerCard answer={answer} />}
      <Section title="Tools" hue={best.hue}>
        <TileGrid
          tools={tools}
          width={width}
          reflows
          onOpen={openTool}
          onToggleFavourite={toggleWithFeedback}
        />
      </Section>
    </>
  );
  return offered ? <SectionColumns first={offered}>{saved}</SectionColumns> : saved;
}
