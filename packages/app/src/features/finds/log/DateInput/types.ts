/** Days are "YYYY-MM-DD", in the user's own time. */
export interface DateInputProps {
  label: string;
  day: string;
  latest: string;
  onChange(day: string): void;
}
