import type { ReactElement } from 'react';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Touchable } from '../buttons/Touchable';
import type { Option } from '../forms/Select';
import { Icon } from '../text/Icon';

export interface OptionListProps<Value> {
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | null;
  onSelect(value: Value): Promise<unknown> | void;
}

/** A group of radio rows. */
export function OptionList<Value>({ options, value, onSelect }: OptionListProps<Value>): ReactElement {
  return (
    <RowGroup>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
          >
            <ListRow
              title={option.label}
              subtitle={option.description}
              leading={
                isSelected ? <Icon name="radiobox-marked" color="primary" /> : <Icon name="radiobox-blank" />
              }
            />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}
