import { contracts } from '@/core/ports/contracts';
import { createWebPlatform } from '@/platform/web/platform';
import { stagedChecks } from '../../contracts/ports';

const platform = createWebPlatform();
const ports = { ...platform, database: platform.checkBench!.database };

Object.assign(globalThis, { contracts, stagedChecks, ports });
