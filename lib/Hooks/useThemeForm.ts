import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {type Control, useForm} from 'react-hook-form';
import type {ThemeResponse} from '../../types/ApiSchema';
import {getMonth} from '../Helpers/dateHelper';
import {hasErrorCode} from '../Helpers/errorHelper';
import {ERROR_MESSAGES, getErrorMessage} from '../Helpers/errorMessageHelper';
import {findMonthWithoutTheme, findTheme} from '../Helpers/themeScheduleHelper';
import {useAdminThemes, useSaveTheme} from './useAdminThemes';
import {useDiscardGuard} from './useDiscardGuard';
import {type ImageSelection, useImageSelection} from './useImageSelection';
import {useLocalDate} from './useLocalDate';
import {useServices} from './useServices';

const INVALID_IDEAS_MESSAGE = 'Use up to 31 ideas, of up to 80 characters each';

export interface ThemeFormValues {
  month: string;
  title: string;
  prompt: string;
  prizeDescription: string;
  dailyIdeas: string;
}

interface ThemeForm {
  control: Control<ThemeFormValues>;
  coverSelection: ImageSelection;
  /** Null without a cover, and after `removeCover`. */
  savedCoverUrl: string | null;
  errorMessage: string | null;
  isEditing: boolean;
  isSaving: boolean;
  validateMonth(month: string): string | undefined;
  removeCover(): void;
  submitForm(): void;
}

function buildFormValues(
  month: string,
  theme: ThemeResponse | undefined,
): ThemeFormValues {
  const {
    title = '',
    prompt = '',
    prizeDescription = '',
    dailyIdeas = [],
  } = theme ?? {};
  const numberedIdeas = dailyIdeas.map(
    (idea, index) => `${index + 1}. ${idea}`,
  );
  return {
    month,
    title,
    prompt,
    prizeDescription,
    dailyIdeas: numberedIdeas.join('\n'),
  };
}

/** Edits the theme of `requestedMonth`, or creates one, by default for the next month without. */
export function useThemeForm(requestedMonth: string | undefined): ThemeForm {
  const {dialogs} = useServices();
  const navigation = useNavigation();
  const themes = useAdminThemes().items ?? [];
  const currentMonth = getMonth(useLocalDate());
  const initialMonth =
    requestedMonth ?? findMonthWithoutTheme(themes, currentMonth);
  const [theme] = useState(findTheme(themes, initialMonth));
  const {control, formState, handleSubmit, setError} = useForm({
    defaultValues: buildFormValues(initialMonth, theme),
  });
  const coverSelection = useImageSelection('free');
  const [isCoverRemoved, setIsCoverRemoved] = useState(false);
  const {mutation, themeId} = useSaveTheme(theme?.id);
  const disableGuard = useDiscardGuard(
    formState.isDirty || isCoverRemoved || coverSelection.image !== null,
  );

  function closeForm(): void {
    dialogs.showToast('Theme saved');
    disableGuard();
    navigation.goBack();
  }

  function showIdeasError(error: Error): void {
    if (isIdeasError(error)) {
      setError(
        'dailyIdeas',
        {message: INVALID_IDEAS_MESSAGE},
        {shouldFocus: true},
      );
    }
  }

  return {
    control,
    coverSelection,
    savedCoverUrl: theme && !isCoverRemoved ? theme.coverUrl : null,
    errorMessage:
      mutation.error && !isIdeasError(mutation.error)
        ? getErrorMessage(mutation.error)
        : null,
    isEditing: theme !== undefined,
    isSaving: mutation.isPending,
    validateMonth(month) {
      const themeOfMonth = findTheme(themes, month);
      return themeOfMonth && themeOfMonth.id !== themeId
        ? ERROR_MESSAGES.theme_month_taken
        : undefined;
    },
    removeCover() {
      coverSelection.clearImage();
      setIsCoverRemoved(true);
    },
    submitForm: handleSubmit(fields =>
      mutation.mutate(
        {fields, newCover: coverSelection.image, isCoverRemoved},
        {onSuccess: closeForm, onError: showIdeasError},
      ),
    ),
  };
}

/** The form validates every other field itself, but only the server parses the ideas. */
function isIdeasError(error: Error): boolean {
  return hasErrorCode(error, 'validation_failed');
}
