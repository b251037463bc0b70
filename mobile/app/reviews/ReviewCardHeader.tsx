import type { ReactElement } from 'react';
import { Avatar } from '../../components/cards/Avatar';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import type { IconName } from '../../components/text/Icon';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { ReviewEntry } from '../../services/queries/reviewQueries';
import type { Tone } from '../../styles/colors';

interface ReviewCardHeaderProps {
  entry: ReviewEntry;
  title: string;
  icon: IconName;
  tone: Tone;
}

export function ReviewCardHeader({ entry, title, icon, tone }: ReviewCardHeaderProps): ReactElement {
  const { formatDateTime } = useFormatters();
  return (
    <Row gap="md">
      <Avatar icon={icon} tone={tone} size={40} />
      <Column gap="none" isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {[entry.userName, formatDateTime(entry.occurredAt)].filter(Boolean).join(' · ')}
        </AppText>
      </Column>
    </Row>
  );
}
