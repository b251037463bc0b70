import type { PropsWithChildren, ReactElement } from 'react';
import { Avatar } from '../../../components/cards/Avatar';
import { Card } from '../../../components/cards/Card';
import { Column, Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import type { IconName } from '../../../components/text/Icon';

interface FormCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** One section of the setup form. */
export function FormCard({ icon, title, subtitle, children }: FormCardProps): ReactElement {
  return (
    <Card>
      <Column>
        <Row gap="md">
          <Avatar icon={icon} />
          <Column gap="none" isFlexible>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {subtitle}
            </AppText>
          </Column>
        </Row>
        {children}
      </Column>
    </Card>
  );
}
