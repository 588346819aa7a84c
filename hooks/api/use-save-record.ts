import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { ApiError } from '@/lib/api/errors';
import type { Resource } from '@/lib/api/resources';
import { useActionMutation } from './use-action-mutation';

interface SaveRecordOptions<Values, Result> {
  resource: Resource;
  /** The id of the record being edited; undefined for a new one. */
  existingId?: string;
  create(id: string, values: Values): Promise<Result>;
  update(id: string, values: Values): Promise<Result>;
  successMessage: string;
}

/** Returns the function that a form saves with. A retry never creates a second record and never loses an edit. */
export function useSaveRecord<Values, Result>({
  existingId,
  create,
  update,
  ...options
}: SaveRecordOptions<Values, Result>): (values: Values) => Promise<Result> {
  const [newId] = useState(randomUUID);
  const mayExistRef = useRef(false);

  async function saveRecord(values: Values): Promise<Result> {
    if (existingId) return update(existingId, values);

    const record = await create(newId, values).catch((error: unknown) => {
      const isRefused = error instanceof ApiError && error.status >= 400 && error.status < 500;
      if (!isRefused) mayExistRef.current = true;
      throw error;
    });
    // After a lost response, `create` is a replay that returns the values of the earlier attempt.
    return mayExistRef.current ? update(newId, values) : record;
  }

  return useActionMutation({ ...options, mutationFn: saveRecord }).mutateAsync;
}
