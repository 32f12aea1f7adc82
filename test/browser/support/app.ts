import { chromium, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { once } from 'node:events';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findProgram } from '../../../tools/setup/find-program';

export type MicrophoneAccess = 'granted' | 'denied' | 'missing';

/** Chromium has no switch that takes its fake microphone away. */
function withoutMicrophone() {
  MediaDevices.prototype.getUserMedia = () => Promise.reject(new DOMException('No device', 'NotFoundError'));
}

/** Chromium on a profile of its own, which outlives restarts and kills. */
export class App {
  context!: BrowserContext;
  /** A new page after each restart. */
  page!: Page;
  /** Uncaught errors and breaches of the content policy. A test fails if any are left at its end. */
  readonly errors: string[] = [];
  private readonly folder = mkdtempSync(join(tmpdir(), 'dictation-browser-'));
  readonly profile = join(this.folder, 'profile');
  private readonly microphoneFile = join(this.folder, 'microphone.wav');
  private downloads = 0;

  constructor(
    readonly url: string,
    private readonly options: BrowserContextOptions = {},
    private readonly access: MicrophoneAccess = 'granted',
  ) {}

  /** From the next take on, the microphone plays this WAVE file from its start, in a loop. */
  setMicrophone(wavFile: string) {
    copyFileSync(wavFile, this.microphoneFile);
  }

  /** Starts the browser on a blank page. */
  async launch() {
    this.context = await chromium.launchPersistentContext(this.profile, {
      ...this.options,
      baseURL: this.url,
      executablePath: findProgram('chromium'),
      args: [
        '--disable-gpu',
        `--use-fake-ui-for-media-stream${this.access === 'denied' ? '=deny' : ''}`,
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${this.microphoneFile}`,
      ],
    });
    if (this.access === 'missing') await this.context.addInitScript(withoutMicrophone);
    this.context.setDefaultTimeout(30_000);
    this.context.on('weberror', (event) => this.errors.push(event.error().stack || String(event.error())));
    this.context.on('console', (message) => {
      if (/Content Security Policy/.test(message.text())) this.errors.push(message.text());
    });
    this.page = this.context.pages()[0]!;
    return this.page;
  }

  /** Starts the browser again on the same profile, closing it first if it runs, and opens `path`. */
  async restart(path = '/') {
    await this.context.close();
    await (await this.launch()).goto(path);
    return this.page;
  }

  /** SIGKILLs the browser with all its processes. Gives the time at which it did. */
  async kill() {
    const session = await this.context.browser()!.newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const closed = once(this.context as never, 'close');
    const killedAt = Date.now();
    // Playwright makes the browser the leader of a process group.
    process.kill(-processInfo.find(({ type }) => type === 'browser')!.id, 'SIGKILL');
    await closed;
    return killedAt;
  }

  /** Runs `trigger` and gives the file that the page downloads. It is removed after the test. */
  async download(trigger: () => Promise<unknown>) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), trigger()]);
    const name = download.suggestedFilename();
    const path = join(this.folder, `download-${++this.downloads}`, name);
    await download.saveAs(path);
    return { name, path };
  }

  /** Runs `trigger` and chooses `file` in the picker that opens. */
  async pick(file: string, trigger: () => Promise<unknown>) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger()]);
    await chooser.setFiles(file);
  }

  async dispose() {
    await this.context?.close();
    rmSync(this.folder, { recursive: true, force: true, maxRetries: 5 });
  }
}
