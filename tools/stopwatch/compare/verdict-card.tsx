import type { ReactNode } from 'react';
import { HeroCard, heroInset } from '@/components/ui/card';
import { useContentWidth } from '@/components/ui/layout';
import { FitText, Text } from '@/components/ui/text';
import { HueScope } from '@/contexts/theme';
import { fasterOrSlower } from '../text/time';

type Props = { caption: string; gapMs: number; testID: string; children: ReactNode };

export function VerdictCard({ caption, gapMs, testID, children }: Props): ReactNode {
  const { width } = useContentWidth();
  return (
    <HueScope hue={gapMs < 0 ? 'green' : gapMs > 0 ? 'pink' : 'violet'}>
      <HeroCard>
        <Text variant="name">{caption}</Text>
        <FitText variant="display" width={width - heroInset} testID={testID}>
          {fasterOrSlower(gapMs)}
        </FitText>
        {children}
      </HeroCard>
    </HueScope>
  );
}
