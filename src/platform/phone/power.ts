import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { msToFrames } from '@/core/audio/grid';
import type { Engine } from '@/core/engine';

const NEARLY_EMPTY = 0.02;
const BATTERY_CHECK_FRAMES = msToFrames(10_000);

/** Keeps the screen on exactly while the engine asks for it. Android refuses while the app has no window. */
export function followAwake({ awake }: Engine): void {
  const apply = () =>
    void (awake.state.getState().awake ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(() => {});
  awake.state.subscribe(apply);
  // Android may have made a new window. The library sets its flag only if it holds no earlier request.
  AppState.addEventListener('change', (state) => state === 'active' && void deactivateKeepAwake().then(apply, apply));
  apply();
}

/** Saves a take during which the battery runs out. One that starts on an empty battery is the user's choice. */
export function guardBattery({ recorder }: Engine): void {
  let hadCharge = false;

  async function check(): Promise<void> {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    const empty = batteryState === BatteryState.UNPLUGGED && batteryLevel >= 0 && batteryLevel <= NEARLY_EMPTY;
    if (empty && hadCharge) await recorder.stop('battery-low');
    hadCharge = !empty;
  }

  // Asked by recorded time, because timers stop in the background.
  const step = (frames: number) => Math.ceil(frames / BATTERY_CHECK_FRAMES);
  recorder.state.subscribe(({ status, frames }, before) => {
    if (status === 'starting') hadCharge = false;
    if (step(frames) > step(before.frames)) check().catch(() => {});
  });
}
