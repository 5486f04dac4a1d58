import type { Category, FormSummary } from '@/types/template';

import categoryList from './categories.json';
import { summariesJson } from './generated/summaries';

export const categories: readonly Category[] = categoryList;

/** In category order. */
export const formSummaries: readonly FormSummary[] = JSON.parse(summariesJson);

export const findSummary = (id: string) => formSummaries.find((form) => form.id === id);

export const categoryNameOf = (form: FormSummary) =>
  categories.find(({ id }) => id === form.categoryId)?.name ?? '';

const place = ({ featured }: FormSummary) => featured ?? formSummaries.length;

export const featuredFirst: readonly FormSummary[] = [...formSummaries].sort((a, b) => place(a) - place(b));
