import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {CreatedReport, ReportCreation} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useServices} from './useServices';

export function useSendReport(): UseMutationResult<
  CreatedReport,
  Error,
  ReportCreation
> {
  const {api, queryClient} = useServices();
  return useMutation({
    mutationFn: body => readData(api.POST('/reports', {body})),
    onSuccess() {
      // The reporter may be an admin.
      queryClient.invalidateQueries({queryKey: queryKeys.admin()});
    },
  });
}
