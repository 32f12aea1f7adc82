import type { SliderTrackProps } from './slider';

/** The browser's own slider, because the library's cannot be worked by keyboard. `PageStyle` gives it its look. */
export function SliderTrack({ label, valueText, onChange, ...range }: SliderTrackProps) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      {...range}
    />
  );
}
