import type { ReactElement } from 'react';
import { Touchable } from '../buttons/Touchable';
import { ListRow } from '../lists/ListRow';
import { Icon } from '../text/Icon';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): Promise<unknown> | void;
}

/** A row of a RowGroup whose whole area toggles a setting. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactElement {
  const toggle = value ? (
    <Icon name="toggle-switch" size={44} color="primary" />
  ) : (
    <Icon name="toggle-switch-off-outline" size={44} />
  );
  return (
    <Touchable role="switch" aria-label={title} aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow title={title} subtitle={subtitle} trailing={toggle} />
    </Touchable>
  );
}
