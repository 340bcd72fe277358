import {faPlugCircleXmark} from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {NetworkError} from '../../lib/Helpers/errorHelper';
import {getErrorMessage} from '../../lib/Helpers/errorMessageHelper';
import {useAnnouncement} from '../../lib/Hooks/useAnnouncement';
import Button from './Button';
import EmptyState from './EmptyState';

interface Props {
  error: unknown;
  onRetry(): void;
}

export default function ErrorState({error, onRetry}: Props) {
  const isNetworkError = error instanceof NetworkError;
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <EmptyState
      icon={isNetworkError ? faPlugCircleXmark : faTriangleExclamation}
      tone="warning"
      title={isNetworkError ? 'No connection' : "That didn't load"}
      message={message}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
