import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import type {ThemeCreation, ThemeResponse} from '../../types/ApiSchema';
import type {UploadImage} from '../../types/Uploads';
import {readData} from '../Apis/httpClient';
import {buildImageRequest} from '../Apis/imageForm';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';

interface ThemeChanges {
  fields: ThemeCreation;
  newCover: UploadImage | null;
  isCoverRemoved: boolean;
}

/** Returns every theme, future ones included, newest first. */
export function useAdminThemes(): PagedQuery<ThemeResponse> {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: queryKeys.admin('themes'),
    fetchPage: cursor =>
      readData(api.GET('/admin/themes', {params: {query: {cursor}}})),
  });
}

/** Creates a theme, or updates `existingThemeId`, then saves its cover in a second request. */
export function useSaveTheme(existingThemeId: string | undefined): {
  mutation: UseMutationResult<void, Error, ThemeChanges>;
  themeId: string | undefined;
} {
  const {adapters, api, queryClient} = useServices();
  // After a failed cover upload, the next attempt updates the theme that this one created.
  const [themeId, setThemeId] = useState(existingThemeId);

  function saveFields(body: ThemeCreation): Promise<ThemeResponse> {
    return readData(
      themeId
        ? api.PATCH('/admin/themes/{theme_id}', {
            params: {path: {theme_id: themeId}},
            body,
          })
        : api.POST('/admin/themes', {body}),
    );
  }

  const mutation = useMutation({
    async mutationFn({fields, newCover, isCoverRemoved}: ThemeChanges) {
      const {id} = await saveFields(fields);
      setThemeId(id);
      const params = {path: {theme_id: id}};
      if (newCover) {
        const request = await buildImageRequest(adapters.files, newCover);
        await readData(
          api.PUT('/admin/themes/{theme_id}/cover', {params, ...request}),
        );
      } else if (isCoverRemoved) {
        await readData(api.DELETE('/admin/themes/{theme_id}/cover', {params}));
      }
    },
    // Feed, Today, the galleries and the prize draw all show the theme.
    onSettled() {
      queryClient.invalidateQueries();
    },
  });
  return {mutation, themeId};
}
