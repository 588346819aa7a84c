import { useFeedbackStore } from '@/stores/feedback-store';
import { AppIcon } from '../ui/app-icon';
import { ListItem } from '../ui/list-item';
import { Toast } from './toast';

const APPEARANCES = {
  success: { icon: 'check-circle', durationMs: 2500 },
  danger: { icon: 'error', durationMs: 6000 },
} as const;

/** `showSnackbar` fills it. */
export function Snackbar() {
  const snackbar = useFeedbackStore((state) => state.snackbar);
  if (!snackbar) return null;
  const { icon, durationMs } = APPEARANCES[snackbar.tone];
  return (
    <Toast
      announcement={snackbar.message}
      durationMs={durationMs}
      onTimeout={() => useFeedbackStore.setState({ snackbar: null })}
    >
      <ListItem label={snackbar.message} leading={<AppIcon name={icon} color={snackbar.tone} />} />
    </Toast>
  );
}
