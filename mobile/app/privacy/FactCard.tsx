import type { ReactElement } from 'react';
import { Avatar } from '../../components/cards/Avatar';
import { Card } from '../../components/cards/Card';
import { Column, Row } from '../../components/layout/Row';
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
      <Row gap="md" align="flex-start">
        <Avatar icon={icon} tone={tone} />
        <Column gap="none" isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {text}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
