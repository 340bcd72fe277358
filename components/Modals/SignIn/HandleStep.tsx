import {faEarthEurope} from '@fortawesome/free-solid-svg-icons/faEarthEurope';
import {faSignature} from '@fortawesome/free-solid-svg-icons/faSignature';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {isTransientError} from '../../../lib/Helpers/errorHelper';
import {getErrorMessage} from '../../../lib/Helpers/errorMessageHelper';
import {getHandleError} from '../../../lib/Helpers/signInHelper';
import {TEXT_LIMITS} from '../../../lib/Helpers/textHelper';
import {formatTimeZoneCity} from '../../../lib/Helpers/timeZoneHelper';
import {useServices} from '../../../lib/Hooks/useServices';
import {useChooseHandle} from '../../../lib/Hooks/useSignIn';
import Button from '../../Controls/Button';
import Field from '../../Controls/Field';
import FormTextField from '../../Controls/FormTextField';
import InlineError from '../../Controls/InlineError';
import ListGroup from '../../Controls/ListGroup';
import ListRow from '../../Controls/ListRow';
import TimeZonePicker from '../../Controls/TimeZonePicker';
import SignInLayout from './SignInLayout';
import StepHeading from './StepHeading';

interface Props {
  onChangeEmail(): void;
}

export default function HandleStep({onChangeEmail}: Props) {
  const {adapters, session} = useServices();
  const {error, isPending, mutate, reset} = useChooseHandle();
  const [timeZone, setTimeZone] = useState(() =>
    adapters.clock.getDeviceTimeZone(),
  );
  const [isPickingZone, setIsPickingZone] = useState(false);
  const {control, handleSubmit} = useForm({
    defaultValues: {handle: ''},
  });
  const canRetry = isTransientError(error);
  const errorMessage = error && getErrorMessage(error);
  const submitHandle = handleSubmit(({handle}) =>
    mutate({handle: handle.trim(), timeZone}),
  );

  function changeEmail(): void {
    onChangeEmail();
    session.signOut();
  }

  function selectTimeZone(selectedZone: string): void {
    setTimeZone(selectedZone);
    setIsPickingZone(false);
  }

  if (isPickingZone) {
    return (
      <TimeZonePicker
        value={timeZone}
        onSelect={selectTimeZone}
        onClose={() => setIsPickingZone(false)}
      />
    );
  }
  return (
    <SignInLayout>
      <StepHeading icon={faSignature} title="Sign your work">
        Your handle appears on your drawings and names your gallery. It can't be
        changed later.
      </StepHeading>
      <FormTextField
        control={control}
        name="handle"
        label="Handle"
        hint="3 to 20 letters, digits or underscores"
        characterLimit={TEXT_LIMITS.handle}
        requiredMessage="Choose a handle."
        validateText={getHandleError}
        error={canRetry ? null : errorMessage}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onChangeText={() => error && reset()}
        onSubmitEditing={submitHandle}
      />
      <Field
        label="Where you draw"
        hint="Your drawing day ends at midnight there.">
        <ListGroup>
          <ListRow
            icon={faEarthEurope}
            label="Time zone"
            value={formatTimeZoneCity(timeZone)}
            onPress={() => setIsPickingZone(true)}
          />
        </ListGroup>
      </Field>
      <InlineError message={canRetry ? errorMessage : null} />
      <Button
        label={canRetry ? 'Try again' : 'Start drawing'}
        isLoading={isPending}
        onPress={submitHandle}
      />
      <Button label="Use another email" variant="link" onPress={changeEmail} />
    </SignInLayout>
  );
}
