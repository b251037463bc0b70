import { TRACK_RETENTION_DAYS } from '@carreta/domain/rules/tracking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TrackingBanner } from './TrackingNotices';
import { Button } from '../../components/buttons/Button';
import { Avatar } from '../../components/cards/Avatar';
import { Card } from '../../components/cards/Card';
import { Column, Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../context/ServicesContext';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useTrackingActions, useTrackingStatus } from '../../hooks/tracking/useTracking';
import type { TrackingStatus } from '../../services/tracking/routeTracker';

const TOPICS = [
  { key: 'period', icon: 'clock-outline' },
  { key: 'audience', icon: 'eye-outline' },
  { key: 'choice', icon: 'hand-back-right-outline' },
] as const;

/** In the other statuses the OS shows no prompt, and only its settings change the access. */
const PROMPTABLE_STATUSES: TrackingStatus[] = ['idle', 'no_consent', 'requestable', 'failed'];

function DisclosureFooter(): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const navigation = useAppNavigation();
  const { status } = useTrackingStatus();
  const { enableTracking } = useTrackingActions();
  // The status changes between the prompts, which must not replace the buttons.
  const [isPrompting, setIsPrompting] = useState(false);

  async function acceptDisclosure(): Promise<void> {
    setIsPrompting(true);
    await enableTracking();
    navigation.goBack();
  }

  if (!isPrompting && !PROMPTABLE_STATUSES.includes(status)) {
    return (
      <Button
        variant={status === 'background' ? 'tonal' : 'primary'}
        label={t('common.openSettings')}
        onPress={links.openSystemSettings}
      />
    );
  }
  return (
    <>
      <Button
        label={t('tracking.disclosure.accept')}
        failureMessage={t('tracking.statusMessages.failed')}
        onPress={acceptDisclosure}
      />
      <Button variant="text" label={t('tracking.disclosure.decline')} onPress={() => navigation.goBack()} />
    </>
  );
}

/** Comes before the system's location prompts, and later explains the current status. */
export function TrackingDisclosureScreen(): ReactElement {
  const { t } = useTranslation();
  const { company } = useProfile();
  return (
    <Screen title={t('tracking.disclosure.title')} footer={<DisclosureFooter />}>
      <ScrollContent>
        <TrackingBanner hiddenStatus="no_consent" />
        <Avatar icon="map-marker-radius" tone="selected" size={56} />
        <AppText variant="headline" role="heading">
          {t('tracking.disclosure.headline')}
        </AppText>
        <AppText color="onSurfaceVariant">
          {t('tracking.disclosure.message', { company: company.name })}
        </AppText>
        <Card>
          <Column gap="lg">
            {TOPICS.map(({ key, icon }) => (
              <Row key={key} gap="md" align="flex-start">
                <Avatar icon={icon} />
                <Column gap="none" isFlexible>
                  <AppText variant="bodyStrong">{t(`tracking.disclosure.${key}.title`)}</AppText>
                  <AppText variant="caption" color="onSurfaceVariant">
                    {t(`tracking.disclosure.${key}.message`, { dayCount: TRACK_RETENTION_DAYS })}
                  </AppText>
                </Column>
              </Row>
            ))}
          </Column>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
