export interface DateFieldProps {
  label: string;
  /** The start of the chosen day, in local time. */
  value: number | undefined;
  onChange(value: number | undefined): void;
}
