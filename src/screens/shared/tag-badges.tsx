import { useStore } from 'zustand';
import type { Dictation, Tag } from '@/core/library/dictation';
import { Badge } from '@/ui';
import { useEngine } from './engine';

/** A badge's frame and gap take the room of this many letters. */
const FRAME = 3;
const COUNT = FRAME + 2;

/** How many tags fit whole, with the count of the rest. The first is shown in any case. */
function fitting(tags: readonly Tag[], letters: number): number {
  const needed = (count: number) =>
    tags.slice(0, count).reduce((sum, { label }) => sum + label.length + FRAME, count < tags.length ? COUNT : 0);
  let count = tags.length;
  while (count > 1 && needed(count) > letters) count--;
  return count;
}

/** As many of a dictation's tags as there is room for, counted in letters, and how many more there are. */
export function TagBadges({ dictation, letters }: { dictation: Dictation; letters: number }) {
  const tags = useStore(useEngine().library.state, (state) => state.tags).filter(({ id }) =>
    dictation.tagIds.includes(id),
  );
  const shown = fitting(tags, letters);
  return (
    <>
      {tags.slice(0, shown).map(({ id, label }) => (
        <Badge key={id} label={label} />
      ))}
      {tags.length > shown && <Badge whole label={`+${tags.length - shown}`} />}
    </>
  );
}
