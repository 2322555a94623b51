import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DatePickerProps, PickAudioFile } from '../../src/shared/device';
import { chooseFiles } from './chooseFiles';

const DATE_FORMAT = 'yyyy-MM-dd';

function HtmlDatePicker({ value, maximumDate, isDark, onSelect }: DatePickerProps) {
  return (
    <input
      type="date"
      defaultValue={format(value, DATE_FORMAT)}
      max={format(maximumDate, DATE_FORMAT)}
      onChange={({ target }) => target.value && onSelect(parseISO(target.value))}
      style={{ margin: '0 20px', padding: 12, colorScheme: isDark ? 'dark' : 'light' }}
    />
  );
}

const pickAudioFile: PickAudioFile = async () => {
  const [file] = await chooseFiles({ accept: 'audio/*' });
  return file && { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size };
};

export function createPreviewDialogServices() {
  return { DatePicker: HtmlDatePicker, pickAudioFile };
}
