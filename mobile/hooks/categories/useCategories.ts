import type { UseQueryResult } from '@tanstack/react-query';
import { listCategories, type CategoryListItem } from '../../services/queries/catalogQueries';
import { createCategory, updateCategory } from '../../services/entities/categoryService';
import { useLocalQuery } from '../core/useLocalQuery';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function useCategoryList(): UseQueryResult<CategoryListItem[]> {
  return useLocalQuery(['categories'], listCategories);
}

export function useCreateCategory(): SessionAction<typeof createCategory> {
  return useSessionAction(createCategory);
}

export function useUpdateCategory(): SessionAction<typeof updateCategory> {
  return useSessionAction(updateCategory);
}
