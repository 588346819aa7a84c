import { useHasRole } from '@/hooks/auth/use-account';
import { FilterChips } from '../ui/filter-chips';
import { toOptions } from '../ui/options';

interface SalesFilterChipsProps<Filter extends string> {
  labels: Record<Filter, string>;
  value: NoInfer<Filter>;
  onChange(value: NoInfer<Filter>): void;
}

/** The filters of the appointment and call lists. Only a manager is offered the one named `team`. */
export function SalesFilterChips<Filter extends string>({ labels, ...props }: SalesFilterChipsProps<Filter>) {
  const isManager = useHasRole('manager');
  const options = toOptions(labels).filter(({ value }) => isManager || value !== 'team');
  return <FilterChips label="Show" options={options} {...props} />;
}
