/** Orders the work that takes a file's lock, so that none meets a lock that is only half taken. */
export class Turns {
  private lastAlone: Promise<unknown> = Promise.resolve();
  private readonly lastByPath = new Map<string, Promise<unknown>>();

  /** After all earlier work, and before all later. */
  alone<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = Promise.all([this.lastAlone, ...this.lastByPath.values()]).then(work);
    this.lastAlone = result.catch(() => {});
    return result;
  }

  /** Beside such work on other paths. */
  onPath<Result>(path: string, work: () => Promise<Result>): Promise<Result> {
    const result = Promise.all([this.lastAlone, this.lastByPath.get(path)]).then(work);
    const over: Promise<unknown> = result
      .catch(() => {})
      .then(() => this.lastByPath.get(path) === over && this.lastByPath.delete(path));
    this.lastByPath.set(path, over);
    return result;
  }
}
