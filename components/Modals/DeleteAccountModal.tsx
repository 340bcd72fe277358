import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useForm} from 'react-hook-form';
import {getHandleConfirmationError} from '../../lib/Helpers/deleteAccountHelper';
import {getErrorMessage} from '../../lib/Helpers/errorMessageHelper';
import {useDataExport} from '../../lib/Hooks/useDataExport';
import {useDeleteAccount} from '../../lib/Hooks/useDeleteAccount';
import {useMember} from '../../lib/Hooks/useViewer';
import AppText from '../Controls/AppText';
import Button from '../Controls/Button';
import Callout from '../Controls/Callout';
import DataExportRow from '../Controls/DataExportRow';
import FormScreen from '../Controls/FormScreen';
import FormTextField from '../Controls/FormTextField';
import ListGroup from '../Controls/ListGroup';

export default function DeleteAccountModal() {
  const {handle} = useMember();
  const {error, isPending, mutate} = useDeleteAccount();
  const isExporting = useDataExport().state.status === 'downloading';
  const {control, handleSubmit} = useForm({defaultValues: {typedHandle: ''}});

  const submitButton = (
    <>
      {isExporting && (
        <AppText variant="secondary" color="textSecondary" align="center">
          Let your download finish first.
        </AppText>
      )}
      <Button
        label="Delete my account"
        variant="danger"
        isLoading={isPending}
        isDisabled={isExporting}
        onPress={handleSubmit(({typedHandle}) => mutate(typedHandle))}
      />
    </>
  );
  return (
    <FormScreen
      allowsSuspendedMember
      title="Delete account"
      errorMessage={error && getErrorMessage(error)}
      submitButton={submitButton}>
      <Callout
        icon={faTriangleExclamation}
        tone="danger"
        title="This can't be undone"
        message="Your drawings, comments, likes, streak and challenges are deleted, with any drawing still waiting to upload."
      />
      <AppText color="textSecondary">
        You leave the prize draw, and someone else can take your handle.
      </AppText>
      <FormTextField
        control={control}
        name="typedHandle"
        label={`Type ${handle} to confirm`}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        requiredMessage="Type your handle first."
        validateText={text => getHandleConfirmationError(text, handle)}
      />
      <ListGroup title="Want a copy first?">
        <DataExportRow />
      </ListGroup>
    </FormScreen>
  );
}
