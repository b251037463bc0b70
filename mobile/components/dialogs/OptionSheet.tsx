import type { ReactElement } from 'react';
import { Sheet } from './Sheet';
import { OptionList, type OptionListProps } from '../lists/OptionList';

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose(): void;
}

/** Closes itself after a choice. */
export function OptionSheet<Value>({
  title,
  onSelect,
  onClose,
  ...props
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList
        {...props}
        onSelect={(value) => {
          onClose();
          return onSelect(value);
        }}
      />
    </Sheet>
  );
}
