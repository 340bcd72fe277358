import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {TEXT_LIMITS} from '../../../lib/Helpers/textHelper';
import {useThemeForm} from '../../../lib/Hooks/useThemeForm';
import type {RootScreenProps} from '../../../types/Navigation';
import Button from '../../Controls/Button';
import FormScreen from '../../Controls/FormScreen';
import FormTextField from '../../Controls/FormTextField';
import PhotoAccessDenied from '../../Controls/PhotoAccessDenied';
import ThemeBanner from '../../Controls/ThemeBanner';
import CoverButton from './CoverButton';
import MonthField from './MonthField';

export default function ThemeFormModal({route}: RootScreenProps<'ThemeForm'>) {
  const form = useThemeForm(route.params?.month);
  const {control, coverSelection, savedCoverUrl} = form;
  const [month, title, prompt] = useWatch({
    control,
    name: ['month', 'title', 'prompt'],
  });
  const screenTitle = form.isEditing ? 'Edit theme' : 'New theme';

  if (coverSelection.deniedSource) {
    return <PhotoAccessDenied title={screenTitle} selection={coverSelection} />;
  }
  return (
    <FormScreen
      title={screenTitle}
      errorMessage={form.errorMessage}
      submitButton={
        <Button
          label="Save theme"
          isLoading={form.isSaving}
          onPress={form.submitForm}
        />
      }>
      <ThemeBanner
        month={month}
        theme={{
          title: title.trim() || 'Your title',
          prompt:
            prompt.trim() || 'This is how the theme will look in the feed.',
          coverUrl: savedCoverUrl,
        }}
        localCover={coverSelection.image}
      />
      <CoverButton
        selection={coverSelection}
        hasCover={Boolean(coverSelection.image ?? savedCoverUrl)}
        onRemove={form.removeCover}
      />
      <MonthField control={control} validateMonth={form.validateMonth} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        characterLimit={TEXT_LIMITS.themeTitle}
        requiredMessage="Give the theme a title."
      />
      <FormTextField
        control={control}
        name="prompt"
        label="Prompt"
        characterLimit={TEXT_LIMITS.themePrompt}
        requiredMessage="Add a line about what to draw."
        multiline
      />
      <FormTextField
        control={control}
        name="prizeDescription"
        label="Prize (optional)"
        characterLimit={TEXT_LIMITS.prizeDescription}
        multiline
      />
      <FormTextField
        control={control}
        name="dailyIdeas"
        label="Daily ideas (optional)"
        hint="One a line, starting with the 1st. You can paste a numbered list."
        multiline
        style={styles.ideas}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  ideas: {minHeight: 150},
});
