import { bundleCommand, bundleWorkers } from './bundles';
import { buildWebApp } from './web-app';

void Promise.all([bundleWorkers(), bundleCommand()]).then(buildWebApp);
