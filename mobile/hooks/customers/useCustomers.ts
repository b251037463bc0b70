import type { UseQueryResult } from '@tanstack/react-query';
import { useProfile } from '../../context/SessionContext';
import {
  countCustomers,
  getCustomerAccount,
  listCustomers,
  type CustomerAccount,
  type CustomerFilter,
  type CustomerListItem,
  type CustomerStatusFilter,
} from '../../services/queries/customerQueries';
import { createCustomer, updateCustomer } from '../../services/entities/customerService';
import { useLocalQuery, usePagedQuery, type PagedQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function useCustomerList(filter: Omit<CustomerFilter, 'today'>): PagedQuery<CustomerListItem> {
  const { today } = useProfile();
  return usePagedQuery(['customers', filter, today], (session, limit) =>
    listCustomers(session, { ...filter, today }, limit),
  );
}

export function useCustomerCounts(): UseQueryResult<Record<CustomerStatusFilter, number>> {
  const { today } = useProfile();
  return useLocalQuery(['customerCounts', today], (session) => countCustomers(session, today));
}

export function useCustomerAccount(customerId: string): UseQueryResult<CustomerAccount> {
  const { today } = useProfile();
  return useLocalQuery(['customerAccount', customerId, today], (session) =>
    getCustomerAccount(session, customerId, today),
  );
}

export function useCreateCustomer(): SessionAction<typeof createCustomer> {
  return useSessionAction(createCustomer);
}

export function useUpdateCustomer(): SessionAction<typeof updateCustomer> {
  return useSessionAction(updateCustomer);
}
