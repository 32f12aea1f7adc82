import { bundleText } from './bundle';
import type { Phone } from './phone';

/** The release bundle's own adapters. Metro ends each module with its number. */
export function portsOf({ os, app }: Phone) {
  const [, module] = /exports\.createPhonePlatform =.*?\n\},(\d+),/s.exec(bundleText(os))!;
  return app!.realm.__r(Number(module)).createPhonePlatform();
}
