import type { Schemas } from '../api/types';

type Equipment = Schemas['Equipment'];

export interface CatalogFilter {
  /** A key from `listCategories`; empty for all. */
  categoryKey: string;
  status: Schemas['EquipmentStatus'] | null;
}

export function getEquipmentTexts({ name, reference }: Pick<Equipment, 'name' | 'reference'>): string[] {
  return [name, reference];
}

/** The catalog's categories in alphabetical order. Spellings that differ only by case are one category. */
export function listCategories(catalog: readonly Equipment[]): { key: string; name: string }[] {
  const namesByKey = new Map(catalog.map(({ category }) => [category.toLowerCase(), category]));
  return [...namesByKey].map(([key, name]) => ({ key, name })).sort((left, right) => left.key.localeCompare(right.key));
}

export function filterCatalog(catalog: readonly Equipment[], { categoryKey, status }: CatalogFilter): Equipment[] {
  return catalog.filter(
    (item) =>
      (categoryKey === '' || item.category.toLowerCase() === categoryKey) && (!status || item.status === status),
  );
}
