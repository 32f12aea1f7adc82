import { History, type HistoryParts } from './history';

/** Keeps the one `History` through which each dictation is changed. */
export class Histories {
  private readonly opened = new Map<string, Promise<History>>();

  constructor(private readonly parts: HistoryParts) {}

  open(dictationId: string): Promise<History> {
    const history = this.read(dictationId);
    this.opened.set(dictationId, history);
    history.catch(() => this.forget(dictationId));
    return history;
  }

  /** For reading only, so that sending a thousand dictations keeps none of them in memory. */
  read(dictationId: string): Promise<History> {
    return this.opened.get(dictationId) ?? History.load(dictationId, this.parts);
  }

  forget(dictationId: string): void {
    this.opened.delete(dictationId);
  }
}
