import { execSync } from 'node:child_process';

export default function build() {
  if (!process.env.SKIP_BUILD) execSync('npm run -s build', { stdio: ['ignore', 2, 2] });
}
