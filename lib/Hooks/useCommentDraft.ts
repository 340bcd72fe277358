import {useController, useForm} from 'react-hook-form';
import {AccessibilityInfo} from 'react-native';
import {getErrorMessage} from '../Helpers/errorMessageHelper';
import {getLengthError, TEXT_LIMITS} from '../Helpers/textHelper';
import {useDiscardGuard} from './useDiscardGuard';

interface CommentDraft {
  text: string;
  errorMessage: string | undefined;
  isSending: boolean;
  changeText(text: string): void;
  submitDraft(): void;
}

function getBodyError(body: string): string | undefined {
  return body.trim() === ''
    ? 'Write a comment first.'
    : getLengthError(body, TEXT_LIMITS.comment);
}

/** Holds a comment's text until `sendComment` succeeds or the member discards it. */
export function useCommentDraft(
  sendComment: (body: string) => Promise<void>,
): CommentDraft {
  const form = useForm({defaultValues: {body: ''}});
  const {field, fieldState, formState} = useController({
    control: form.control,
    name: 'body',
    rules: {validate: getBodyError},
  });
  useDiscardGuard(field.value.trim() !== '', 'Discard your comment?');

  const submitDraft = form.handleSubmit(async ({body}) => {
    try {
      await sendComment(body.trim());
      // Text that was typed during the request stays.
      form.setValue('body', form.getValues('body').replace(body, ''));
      AccessibilityInfo.announceForAccessibility('Comment sent');
    } catch (error) {
      form.setError('body', {message: getErrorMessage(error)});
    }
  });

  return {
    text: field.value,
    errorMessage:
      getLengthError(field.value, TEXT_LIMITS.comment) ??
      fieldState.error?.message,
    isSending: formState.isSubmitting,
    changeText(text) {
      form.setValue('body', text);
      form.clearErrors();
    },
    submitDraft,
  };
}
