import { getErrorMessage, hasErrorStatus, isConnectionError } from '@/lib/api/errors';
import { EmptyView } from './empty-view';

export function ForbiddenView() {
  return (
    <EmptyView
      icon="lock"
      tone="neutral"
      title="Not available for your role"
      message="Ask your manager if you need access to this."
    />
  );
}

export function NotFoundView() {
  return (
    <EmptyView
      icon="search-off"
      tone="neutral"
      title="Not found"
      message="It may have been removed, or it is not shared with you."
    />
  );
}

interface ErrorViewProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorView({ error, onRetry }: ErrorViewProps) {
  const action = { label: 'Retry', onPress: onRetry };
  if (hasErrorStatus(error, 403)) return <ForbiddenView />;
  if (hasErrorStatus(error, 404)) return <NotFoundView />;
  if (isConnectionError(error)) {
    return (
      <EmptyView
        icon="cloud-off"
        tone="neutral"
        title="Connection required"
        message="This will load as soon as you have signal."
        action={action}
      />
    );
  }
  return (
    <EmptyView
      icon="error-outline"
      tone="danger"
      title="This did not load"
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
