export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  /** 2027-01-12 or 17:00. A browser gives an empty text while one is half typed. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
}
