import path from 'node:path';
import { z } from 'zod';
import { framesToMs, msToFrames } from '@/core/audio/grid';
import { checked } from '@/core/checked';
import { EXPORT_FORMATS } from '@/core/export/formats';
import { MODES } from '@/core/library/settings';
import { step, type Session } from './session';

const nothing = z.strictObject({});
const position = z.number().min(0).transform(msToFrames);

const recordFields = z.strictObject({
  mic: z.string(),
  atMs: position.optional(),
  mode: z.enum(MODES).optional(),
  realtime: z.boolean().optional(),
});

async function record(session: Session, { mic, atMs: at, mode, realtime }: z.output<typeof recordFields>) {
  const { engine, editor, platform, print } = session;
  await editor.setMode(mode ?? engine.settings.values.defaultMode);
  await editor.transport.seek(at ?? Infinity);
  platform.microphone.load(mic, realtime);
  const earlier = engine.notices.state.getState().notices;
  const unsubscribe = engine.recorder.state.subscribe(({ status }, before) => {
    if (realtime && status === 'recording' && before.status === 'starting') print({ event: 'recording' });
  });
  try {
    await editor.transport.record();
    await platform.microphone.ended;
  } finally {
    await editor.transport.stop();
    unsubscribe();
  }
  const notice = engine.notices.state.getState().notices.find((other) => !earlier.includes(other));
  if (notice && 'error' in notice) throw notice.error;
  return notice?.kind === 'take-ended' ? { stopped: notice.reason } : {};
}

export const editingSteps = {
  record: step(recordFields, record),
  deleteRange: step(z.strictObject({ fromMs: position, toMs: position }), ({ editor }, { fromMs: from, toMs: to }) => {
    editor.select({ from, to });
    return editor.deleteSelection();
  }),
  undo: step(nothing, ({ editor }) => editor.undo()),
  redo: step(nothing, ({ editor }) => editor.redo()),
  restore: step(z.strictObject({ version: z.int().min(0) }), ({ editor }, { version }) => editor.restore(version)),
  mark: step(
    z.strictObject({ atMs: position, note: z.string().optional() }),
    async ({ editor }, { atMs: at, note }) => {
      await editor.transport.seek(at);
      await editor.marks.add(note);
    },
  ),
  marks: step(nothing, ({ editor }) => ({
    marks: editor.state.getState().marks.map(({ at, note }) => ({ atMs: framesToMs(at), note })),
  })),
  export: step(z.strictObject({ to: z.string() }), async ({ engine, editor, platform }, { to }) => {
    const formats = z.enum(EXPORT_FORMATS, '"to" must end in .m4a or .wav');
    const file = await engine.exporter.toFile(
      editor.dictationId,
      checked(formats, path.extname(to).slice(1).toLowerCase()),
    );
    platform.shell.choice = to;
    await platform.shell.save(file);
  }),
};
