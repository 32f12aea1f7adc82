import type { Parts } from '../parts';
import { Editor } from './editor';

/** One editor a dictation, shared by every screen and by the lock screen's controls. */
export class Editors {
  private readonly opened = new Map<string, Promise<Editor>>();

  constructor(private readonly parts: Parts) {}

  /** For the Recorder screen: the playhead goes to the end, unless the dictation is being recorded or played. */
  async open(dictationId: string): Promise<Editor> {
    const editor = await this.get(dictationId);
    editor.reset();
    void this.parts.storage.checkRoom();
    return editor;
  }

  /** The editor as it is. */
  async get(dictationId: string): Promise<Editor> {
    this.parts.library.get(dictationId);
    const editor = this.opened.get(dictationId) ?? this.load(dictationId);
    this.opened.set(dictationId, editor);
    editor.catch(() => this.opened.delete(dictationId));
    return editor;
  }

  forget(dictationId: string): void {
    this.opened.delete(dictationId);
    this.parts.histories.forget(dictationId);
  }

  private async load(dictationId: string): Promise<Editor> {
    const editor = new Editor(await this.parts.histories.open(dictationId), this.parts);
    await editor.marks.reload();
    this.parts.inBackground(editor.inspect());
    return editor;
  }
}
