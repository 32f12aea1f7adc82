import { z } from 'zod';
import { framesToMs } from '@/core/audio/grid';
import { AppError } from '@/core/errors';
import { detailsSchema } from '@/core/library/details';
import { checkedName, defaultName } from '@/core/library/names';
import { filterDictations } from '@/core/library/search';
import { step } from './session';

const nothing = z.strictObject({});

export const librarySteps = {
  settings: step(z.looseObject({}), ({ engine }, changes) => engine.settings.update(changes)),
  new: step(z.strictObject({ name: z.string().optional() }), async (session, { name }) => {
    const { id } = await session.engine.dictations.create(name ?? defaultName('Dictation', Date.now()));
    await session.open(id);
  }),
  open: step(z.strictObject({ name: z.string() }), (session, { name }) => {
    const wanted = checkedName(name);
    const dictation = session.engine.library.state.getState().dictations.find((other) => other.name === wanted);
    if (!dictation) throw new AppError('not-found', `No dictation is named "${wanted}"`);
    return session.open(dictation.id);
  }),
  rename: step(z.strictObject({ name: z.string() }), ({ engine, editor }, { name }) =>
    engine.dictations.rename(editor.dictationId, name),
  ),
  duplicate: step(nothing, async (session) =>
    session.open((await session.engine.dictations.duplicate(session.editor.dictationId)).id),
  ),
  delete: step(z.strictObject({ forGood: z.boolean().optional() }), ({ engine, editor }, { forGood }) =>
    engine.dictations[forGood ? 'deleteForGood' : 'delete']([editor.dictationId]),
  ),
  tag: step(z.strictObject({ tags: z.array(z.string()) }), ({ engine, editor }, { tags }) =>
    engine.tags.set(editor.dictationId, tags),
  ),
  details: step(detailsSchema.strict(), ({ engine, editor }, details) =>
    engine.dictations.setDetails(editor.dictationId, details),
  ),
  list: step(
    z.strictObject({ search: z.string().optional(), tag: z.string().optional() }),
    ({ engine }, { search, tag }) => {
      const { dictations, tags } = engine.library.state.getState();
      const tagIds = tag === undefined ? [] : [engine.tags.find(tag)?.id ?? ''];
      return {
        dictations: filterDictations(dictations, { text: search, tagIds }, tags).map((dictation) => ({
          name: dictation.name,
          durationMs: framesToMs(dictation.frames),
          tags: engine.library.tagsOf(dictation).map(({ label }) => label),
        })),
      };
    },
  ),
  storage: step(nothing, ({ engine }) => engine.storage.use()),
};
