import { readDateStyle } from '@/lib/device/date-style';
import { readRegion } from '@/lib/device/region';
import type { AnswerContext } from '@/lib/home/answer';
import { findHits, loadSearchables, type Searchable } from '@/lib/home/find';
import { createNumberFormatter } from '@/lib/numbers/format';
import { defaultSettings, settingsQuery } from '@/lib/settings';
import { createSignal, type Readable } from '@/lib/signal';
import { searchTerms } from '@/lib/text/search';
import { tools, type Tool } from '@/tools/registry';
import { findAnswer, type ToolAnswer } from './answers';
import { findTools } from './find-tools';

export type Hit = Searchable & { tool: Tool };

export type Found = {
  text: string;
  terms: readonly string[];
  answer?: ToolAnswer;
  tools: readonly Tool[];
  hits: readonly Hit[];
  /** Why `hits` may not be all that there are. */
  stored?: 'loading' | 'unreadable';
};

export type Search = {
  found: Readable<Found>;
  type: (text: string) => void;
  /** Loads what keys will be matched against, ahead of the first. */
  prepare: () => void;
  /** Lets go of it when Home is left, since a tool may then change it. */
  release: () => void;
};

type Sources = { context: AnswerContext; searchables: readonly Hit[]; stored: Found['stored'] };

const nothing: Found = { text: '', terms: [], tools: [], hits: [] };

async function loadStoredWords(tool: Tool): Promise<Hit[]> {
  const searchables = tool.find ? await loadSearchables(tool.find()) : [];
  return searchables.map((each) => ({ ...each, tool }));
}

/** Evaluates a tool's rules, and loads what they answer from, such as rates. */
async function loadAnswerer({ answer, collection }: Tool): Promise<void> {
  if (answer?.()) await collection?.().load();
}

/** Held outside React, so that a key redraws the field and the results and nothing else of Home. */
export function createSearch(): Search {
  const found = createSignal(nothing);
  let sources: Sources | undefined;

  function prepare(): Sources {
    if (sources) return sources;
    const region = readRegion();
    const context = {
      region,
      dateStyle: readDateStyle(),
      numbers: createNumberFormatter(region.numbers),
      settings: settingsQuery.peek() ?? defaultSettings(),
    };
    const loading: Sources = { context, searchables: [], stored: 'loading' };
    function finish(searchables: readonly Hit[], stored?: 'unreadable'): void {
      if (sources !== loading) return;
      sources = { context, searchables, stored };
      type(found.get().text);
    }
    Promise.all([Promise.all(tools.map(loadStoredWords)), ...tools.map(loadAnswerer)]).then(
      ([words]) => finish(words.flat()),
      () => finish([], 'unreadable'),
    );
    return (sources = loading);
  }

  function type(text: string): void {
    const terms = searchTerms(text);
    if (terms.length === 0) return found.set({ ...nothing, text });
    const { context, searchables, stored } = prepare();
    const answer = findAnswer(text, context);
    const matching = findTools(text);
    found.set({
      text,
      terms,
      answer,
      tools: answer ? [...new Set([answer.tool, ...matching])] : matching,
      // One letter is in nearly everything, where one ideograph is a word.
      hits: /^[a-z]$/.test(terms.join('')) ? [] : findHits(searchables, terms),
      stored,
    });
  }

  return { found, type, prepare, release: () => (sources = undefined) };
}
