import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from '../layout/Row';

/** One line of a list card: a small icon and a detail. */
export function IconText({
  icon,
  text,
  isFlexible,
}: {
  icon: IconName;
  text: string;
  isFlexible?: boolean;
}): ReactElement {
  return (
    <Row isFlexible={isFlexible}>
      <Icon name={icon} size={16} color="primary" />
      <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1} isFlexible>
        {text}
      </AppText>
    </Row>
  );
}
