import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';

const ALL = 'all';

interface FilterSheetProps<Value> {
  title: string;
  options: readonly Value[];
  /** Null for no filter. */
  value: Value | null;
  getLabel: (option: Value) => string;
  onChange: (value: Value | null) => void;
  onClose: () => void;
}

export function FilterSheet<Value extends string>(props: FilterSheetProps<Value>) {
  const { title, options, value, getLabel, onChange, onClose } = props;
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  return (
    <Sheet sheet={sheet} title={title}>
      <ChipGroup<Value | typeof ALL>
        label={title}
        options={[ALL, ...options]}
        value={value ?? ALL}
        getLabel={(option) => (option === ALL ? t('exercises.all') : getLabel(option))}
        onChange={(option) => {
          onChange(option === ALL ? null : option);
          sheet.close();
        }}
      />
    </Sheet>
  );
}
