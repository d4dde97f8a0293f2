/** The control inside a date field's frame. It shows and edits `value` in Warsaw time. */
export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'datetime';
  value: Date | null;
  onChange(value: Date): void;
  minimumDate?: Date;
  maximumDate?: Date;
}
