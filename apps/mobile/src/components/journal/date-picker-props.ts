export const EARLIEST_DATE = "1900-01-01";

/** Dates are "YYYY-MM-DD". */
export interface DatePickerProps {
  latest: string;
  onChange: (date: string) => void;
  value: string;
}
