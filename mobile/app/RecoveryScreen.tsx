import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../components/layout/Screen';
import { EmptyState } from '../components/lists/EmptyState';

/** Replaces the app after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        action={{ label: t('errors.crash.action'), onPress: () => resetErrorBoundary() }}
      />
    </ScreenFrame>
  );
}
