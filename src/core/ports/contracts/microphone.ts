import { ensure, ensureEqual, wait, waitUntil, type Contract, type ContractPorts } from './contract';

async function listen(ports: ContractPorts, seconds: number) {
  const heard = { seconds: 0, buffers: 0, malformed: 0, interruptions: 0 };
  const session = await ports.microphone.open({
    onSamples(samples, sampleRate) {
      heard.buffers++;
      heard.seconds += samples.length / sampleRate;
      const sane = sampleRate >= 8000 && sampleRate <= 384_000 && samples.every((sample) => Math.abs(sample) <= 2);
      if (!sane) heard.malformed++;
    },
    onInterrupted: () => void heard.interruptions++,
  });
  try {
    await waitUntil(ports, 'sound from the microphone', () => heard.seconds >= seconds);
  } finally {
    await session.close();
  }
  return heard;
}

export const microphoneContract: Contract = {
  async 'delivers samples with their rate, take after take'(ports) {
    for (let take = 0; take < 2; take++) {
      const { malformed, interruptions } = await listen(ports, 0.3);
      ensure(malformed === 0, `${malformed} buffers had an impossible rate or level`);
      ensureEqual(interruptions, 0);
    }
  },

  async 'delivers nothing once it is closed'(ports) {
    const heard = await listen(ports, 0.1);
    const atClose = { ...heard };
    await wait(ports, 300);
    ensureEqual(heard, atClose);
  },
};
