import which from 'which';

const OTHER_NAMES: Record<string, (string | undefined)[]> = {
  chromium: [process.env.CHROMIUM, 'chromium', 'chromium-browser', 'google-chrome'],
};

export function findProgram(command: string): string | undefined {
  return (
    (OTHER_NAMES[command] ?? [command]).map((name) => name && which.sync(name, { nothrow: true })).find(Boolean) ??
    undefined
  );
}
