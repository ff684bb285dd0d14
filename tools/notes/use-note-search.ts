import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useInView } from '@/hooks/use-in-view';
import { findHits, loadSearchables, type Searchable } from '@/lib/home/find';
import { findNotes } from './find';
import type { Note } from './rules';

/** The notes that hold the terms. Whole notes are read only during a search, and again after an edit. */
export function useNoteSearch(
  terms: readonly string[],
  previews: readonly Note[] | undefined,
): Searchable[] | undefined {
  const [notes, setNotes] = useState<Searchable[]>();
  const { showBoundary } = useErrorBoundary();
  const searching = useInView() && terms.length > 0;
  useEffect(() => {
    if (searching) loadSearchables(findNotes).then(setNotes, showBoundary);
  }, [searching, previews, showBoundary]);
  return notes && terms.length > 0 ? findHits(notes, terms) : undefined;
}
