import { router } from 'expo-router';
import type { Schemas } from '@/lib/api/types';
import { AppButton, type AppButtonProps } from '../ui/app-button';

type CreateJobButtonProps = { callout: Schemas['Callout'] } & Pick<AppButtonProps, 'variant' | 'isCompact'>;

/** Renders nothing unless the caller may turn the callout into a job. */
export function CreateJobButton({ callout, ...props }: CreateJobButtonProps) {
  if (!callout.allowedActions.includes('create_job')) return null;
  return (
    <AppButton
      {...props}
      label="Create job"
      icon="roofing"
      onPress={() => router.push({ pathname: '/jobs/new', params: { calloutId: callout.id } })}
    />
  );
}
