import fc from 'fast-check';
import { TARGETS } from './targets';

/** Prints how often each outcome came, and the most memory that the process held. */
async function main(target, runs, samples, folder) {
  const [inputs, check] = await TARGETS[target](samples, folder);
  const outcomes = {};
  const counted = async (input) => {
    const outcome = await check(input);
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
  };
  await fc.assert(fc.asyncProperty(fc.noBias(inputs), counted), { seed: 7, numRuns: Number(runs), endOnFailure: true });
  console.log(JSON.stringify({ outcomes, peakMb: process.resourceUsage().maxRSS / 1000 }));
}

main(...process.argv.slice(2)).then(
  () => process.exit(0),
  (error) => {
    console.error(error);
    process.exit(1);
  },
);
