import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { HueScope } from '@/contexts/theme';
import { matchingWords } from '@/lib/home/find';
import { openHit } from './open';
import type { Found } from './search';
import { Section } from '../tiles/section';

const shownAtFirst = 5;
const shownByMore = 25;

/** What a search found in the user's own words. */
export function Hits({ hits, terms }: Pick<Found, 'hits' | 'terms'>): ReactNode {
  const phrase = terms.join(' ');
  const [asked, setAsked] = useState({ phrase, count: shownAtFirst });
  const count = asked.phrase === phrase ? asked.count : shownAtFirst;
  const shown = hits.slice(0, count);
  const written = shown.every(({ tool }) => tool.id === 'notes' || tool.id === 'lists');
  return (
    <Section title={written ? 'In your notes and lists' : 'In what you have saved'} hue="green">
      <View>
        {shown.map((hit, place) => (
          // Keyed by place, so that a key rewrites the rows instead of building new ones.
          <HueScope key={place} hue={hit.tool.hue}>
            <ListRow
              icon={hit.tool.icon}
              title={hit.title}
              titleLines={2}
              detail={matchingWords(hit, terms) || hit.tool.title}
              onPress={() => void openHit(hit, terms)}
            />
          </HueScope>
        ))}
      </View>
      {hits.length > count && (
        <Button
          variant="plain"
          label="Show more"
          onPress={() => setAsked({ phrase, count: count + shownByMore })}
        />
      )}
    </Section>
  );
}
