import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useJobSearch } from '@/hooks/jobs/use-jobs';
import type { Schemas } from '@/lib/api/types';
import { FieldRow, type FieldProps } from '../fields/field';
import { SearchSheet } from '../fields/search-sheet';
import { ListItem } from '../ui/list-item';
import { ListSection } from '../ui/list-section';
import { JobListItem } from './job-list-item';

type Job = Schemas['Job'];

/** The field's value, or null. */
type JobSelection = Pick<Job, 'id' | 'title'>;

interface JobPickerOptions {
  /** Called with the picked job, to fill other fields. */
  onPick?(job: Job): void;
}

/** Picks an optional job that is not cancelled. */
export function JobPickerField<Values extends FieldValues, Output extends FieldValues>({
  control,
  name,
  label,
  onPick,
}: FieldProps<Values, Output> & JobPickerOptions) {
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const selection: JobSelection | null = field.value;

  function selectJob(job: Job | null) {
    field.onChange(job && { id: job.id, title: job.title });
    setIsOpen(false);
    if (job) onPick?.(job);
  }

  return (
    <>
      <FieldRow
        icon="roofing"
        label={label}
        value={selection?.title ?? 'None'}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <JobSheet title={label} onSelect={selectJob} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function JobSheet({ onSelect, ...sheetProps }: { title: string; onSelect(job: Job | null): void; onClose(): void }) {
  const [searchText, setSearchText] = useState('');
  const query = useJobSearch(searchText);
  return (
    <SearchSheet
      {...sheetProps}
      placeholder="Title, client or address"
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={{ ...query, data: query.data?.filter(({ status }) => status !== 'cancelled') }}
      header={
        <ListSection>
          {searchText === '' && <ListItem icon="block" label="No job" trailing={null} onPress={() => onSelect(null)} />}
        </ListSection>
      }
      renderItem={(job) => <JobListItem job={job} trailing={null} onPress={() => onSelect(job)} />}
    />
  );
}
