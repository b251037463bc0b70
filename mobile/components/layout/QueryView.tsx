import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from './Screen';
import { classifyError } from '../../utils/classifyError';
import { EmptyState } from '../lists/EmptyState';
import { Skeleton, type SkeletonLayout } from '../lists/Skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: SkeletonLayout;
  children(data: Data): ReactNode;
}

/** Shows a skeleton while the query loads, its error with a retry, or the children with its data. */
export function QueryView<Data>({ query, skeleton = 'detail', children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  // A failed reload keeps the previous data, so that it does not close a form with typed input.
  if (query.isLoadingError) {
    const kind = classifyError(query.error);
    return (
      <EmptyState
        icon={kind === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
        tone={kind === 'offline' ? 'warning' : 'error'}
        title={t(`errors.load.${kind}.title`)}
        message={t(`errors.load.${kind}.message`)}
        secondaryAction={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
      />
    );
  }
  return query.isPending ? <Skeleton layout={skeleton} /> : children(query.data);
}

/** For a screen whose header or footer needs the data: the children render the whole Screen. */
export function QueryScreen<Data>({ title, ...props }: QueryViewProps<Data> & { title: string }): ReactNode {
  if (props.query.isSuccess || props.query.isRefetchError) {
    return props.children(props.query.data);
  }
  return (
    <Screen title={title}>
      <QueryView {...props} />
    </Screen>
  );
}
