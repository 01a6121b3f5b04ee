import type { Language } from '../domain/language';

/** The picker is open while it is mounted: inline on iOS, as a dialog on Android. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  language: Language;
  accentColor: string;
  onChange: (value: Date) => void;
  onClose: () => void;
}
