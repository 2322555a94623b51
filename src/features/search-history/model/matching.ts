import type { Alarm, AlarmType } from '../../../entities/alarm';
import { foldText } from '../../../shared/lib';

export interface HistoryFilter {
  query: string;
  type?: AlarmType;
  from?: string;
  to?: string;
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** A character with its combining marks, which include the half-width voicing marks of katakana. */
const CHARACTER = /[^][\u0300-\u036f\u3099\u309a\uff9e\uff9f]*/gu;

function getSearchWords(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** The rule of GET /alarms, for the cached alarms. */
export function matchesFilter(alarm: Alarm, { query, type, from, to }: HistoryFilter): boolean {
  const text = foldText(`${alarm.message} ${alarm.location}`);
  return (
    (!type || alarm.type === type) &&
    (!from || alarm.createdAt >= from) &&
    (!to || alarm.createdAt < to) &&
    getSearchWords(query).every(word => text.includes(word))
  );
}

/** Splits `text` at the matches of `query`. Folding changes lengths, so offsets are mapped back. */
export function splitAtMatches(text: string, query: string): TextSegment[] {
  const words = getSearchWords(query);
  if (words.length === 0) return [{ text, isMatch: false }];

  const characters = text.match(CHARACTER) ?? [];
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  const characterIndexByOffset = foldedCharacters.flatMap((folded, index) =>
    Array.from({ length: folded.length }, () => index),
  );
  const matchedIndexes = new Set(
    characterIndexByOffset.flatMap((_, offset) =>
      words
        .filter(word => foldedText.startsWith(word, offset))
        .flatMap(word => characterIndexByOffset.slice(offset, offset + word.length)),
    ),
  );

  const segments: TextSegment[] = [];
  for (const [index, character] of characters.entries()) {
    const isMatch = matchedIndexes.has(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  }
  return segments;
}
