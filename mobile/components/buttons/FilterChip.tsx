import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';
import { OptionSheet } from '../dialogs/OptionSheet';
import type { Option } from '../forms/Select';

interface FilterChipProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  /** Null means no filter. */
  value: Value | null;
  onChange(value: Value | null): void;
}

export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        isSelected={value !== null}
        opensMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={[{ value: null, label: t('common.all') }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
