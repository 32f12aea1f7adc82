import { SAMPLE_RATE } from '../../audio/grid';
import type { SpeakerSession } from '../audio';
import { ensure, ensureEqual, wait, waitUntil, type Contract, type ContractPorts } from './contract';

const TENTH_SECOND = SAMPLE_RATE / 10;

const softTone = () =>
  Float32Array.from({ length: TENTH_SECOND }, (_, i) => 0.05 * Math.sin((2 * Math.PI * 440 * i) / SAMPLE_RATE));

const withSpeaker =
  (
    check: (session: SpeakerSession, events: { ended: number }, ports: ContractPorts) => Promise<void>,
  ): Contract[string] =>
  async (ports) => {
    const events = { ended: 0, interruptions: 0 };
    const session = await ports.speaker.open({
      onBufferEnded: () => void events.ended++,
      onInterrupted: () => void events.interruptions++,
    });
    try {
      await check(session, events, ports);
    } finally {
      session.close();
    }
    ensureEqual(events.interruptions, 0);
  };

export const speakerContract: Contract = {
  'reports each buffer, and counts forwards to the last sample': withSpeaker(async (session, events, ports) => {
    let played = session.playedSamples();
    ensureEqual(played, 0);
    for (let i = 0; i < 3; i++) session.enqueue(softTone());
    await waitUntil(ports, 'three buffers to end', () => {
      const before = played;
      played = session.playedSamples();
      ensure(played >= before && played <= 3 * TENTH_SECOND, `The count went from ${before} to ${played}`);
      return events.ended === 3 && played === 3 * TENTH_SECOND;
    });
  }),

  'goes on after running dry, without counting the silence': withSpeaker(async (session, events, ports) => {
    for (const count of [1, 2]) {
      session.enqueue(softTone());
      await waitUntil(ports, 'the buffer to end', () => events.ended === count);
      await wait(ports, 150);
      await waitUntil(ports, 'the count to match', () => session.playedSamples() === count * TENTH_SECOND);
    }
  }),

  'reports nothing once it is closed': withSpeaker(async (session, events, ports) => {
    session.enqueue(softTone());
    session.close();
    await wait(ports, 300);
    ensureEqual(events.ended, 0);
  }),
};
