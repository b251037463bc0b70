import type { ReactElement } from 'react';
import { Avatar } from '../../components/cards/Avatar';
import { Card } from '../../components/cards/Card';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import type { IconName } from '../../components/text/Icon';
import type { Tone } from '../../styles/colors';

interface FactCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
}

export function FactCard({ icon, tone, title, text }: FactCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Avatar icon={icon} tone={tone} />
        <AppText variant="bodyStrong" isFlexible>
          {title}
        </AppText>
      </Row>
      <AppText variant="caption" color="onSurfaceVariant">
        {text}
      </AppText>
    </Card>
  );
}
