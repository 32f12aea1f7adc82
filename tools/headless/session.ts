import type { z } from 'zod';
import { framesToMs } from '@/core/audio/grid';
import { checked } from '@/core/checked';
import type { Editor } from '@/core/editing/editor';
import type { Engine } from '@/core/engine';
import { AppError } from '@/core/errors';
import type { NodePlatform } from '@/platform/node/platform';

/** What stands in for the screen: the engine, and the dictation that is open. */
export class Session {
  private opened: Editor | null = null;

  constructor(
    readonly engine: Engine,
    readonly platform: NodePlatform,
    readonly print: (line: object) => void,
  ) {}

  get editor(): Editor {
    if (!this.opened) throw new AppError('not-found', 'No dictation is open: use "new" or "open" first');
    return this.opened;
  }

  async open(dictationId: string): Promise<void> {
    this.opened = await this.engine.editors.open(dictationId);
  }

  summary(): object {
    const dictation = this.opened && this.engine.library.find(this.opened.dictationId);
    if (!dictation) return {};
    const versions = this.editor.state.getState().versions.length;
    return { name: dictation.name, durationMs: framesToMs(dictation.frames), versions };
  }
}

/** Gives the fields that its answer adds. */
export type Step = (session: Session, fields: unknown) => Promise<object | void>;

export function step<Schema extends z.ZodType>(
  schema: Schema,
  run: (session: Session, fields: z.output<Schema>) => Promise<object | void> | object | void,
): Step {
  return async (session, fields) => run(session, checked(schema, fields));
}
