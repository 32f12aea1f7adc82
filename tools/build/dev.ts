import { bundleWorkers } from './bundles';
import { runExpo } from './expo';

void bundleWorkers().then(() => runExpo('start', '--localhost', ...process.argv.slice(2)));
