import { useStore } from 'zustand';
import type { Dictation } from '@/core/library/dictation';
import { Badge } from '@/ui';
import { useEngine } from './engine';

/** The first few of a dictation's tags, and how many more there are. */
export function TagBadges({ dictation, limit }: { dictation: Dictation; limit: number }) {
  const tags = useStore(useEngine().library.state, (state) => state.tags).filter(({ id }) =>
    dictation.tagIds.includes(id),
  );
  return (
    <>
      {tags.slice(0, limit).map(({ id, label }) => (
        <Badge key={id} label={label} />
      ))}
      {tags.length > limit && <Badge label={`+${tags.length - limit}`} />}
    </>
  );
}
