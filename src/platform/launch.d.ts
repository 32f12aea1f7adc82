export { launchEngine } from './launch.web';
