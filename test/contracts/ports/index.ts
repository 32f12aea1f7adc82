import { ensure } from '@/core/ports/contracts/contract';
import { clockContract } from './clock';
import { fileServersContract } from './file-servers';
import { httpContract } from './http';
import { iCloudContract } from './icloud';
import { mailContract } from './mail';
import { networkContract } from './network';
import { shellContract } from './shell';
import { signInContract } from './sign-in';
import type { StagedContract } from './stage';

const idContract: StagedContract = {
  async 'is a new UUID each time'({ newId }) {
    const ids = [newId(), newId()];
    ensure(ids[0] !== ids[1] && ids.every((id) => /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(id)), `Found ${ids}`);
  },
};

/** The contracts that need a server or a user, and so cannot be part of “Check this device”. */
const contracts = {
  clock: clockContract,
  fileServers: fileServersContract,
  http: httpContract,
  iCloud: iCloudContract,
  mail: mailContract,
  network: networkContract,
  newId: idContract,
  shell: shellContract,
  signIn: signInContract,
};

export const stagedChecks: StagedContract = Object.fromEntries(
  Object.entries(contracts).flatMap(([port, contract]) =>
    Object.entries(contract).map(([name, check]) => [`${port} ${name}`, check]),
  ),
);

/** The checks' names, less those of situations that a platform does not have, given by their first words. */
export const checksBut = (...absent: string[]) =>
  Object.keys(stagedChecks).filter((name) => !absent.some((start) => name.startsWith(start)));
