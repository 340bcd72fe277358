import {useMutation, useQuery} from '@tanstack/react-query';
import type {
  ModerationActionResponse,
  ReportedMember,
  ReportGroup,
} from '../../types/ApiSchema';
import {readData} from '../Apis/httpClient';
import {
  ACTION_LABELS,
  getSanctionTexts,
  type SanctionTexts,
} from '../Helpers/moderationHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useAdminRefresh} from './useAdminRefresh';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';
import {useServices} from './useServices';

export type ActionListPath = '/admin/moderation-actions' | '/admin/suspensions';

interface ModerationCommand {
  isPending: boolean;
  execute(): void;
}

export function useReportQueue(): PagedQuery<ReportGroup> {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: queryKeys.admin('reports'),
    fetchPage: cursor =>
      readData(api.GET('/admin/reports', {params: {query: {cursor}}})),
  });
}

/** Returns the number of targets that have open reports. */
export function useOpenReportCount(): number | undefined {
  const {api} = useServices();
  return useQuery({
    queryKey: queryKeys.admin('reportCount'),
    queryFn: async () => (await readData(api.GET('/admin/reports'))).totalCount,
  }).data;
}

export function useModerationActions(
  path: ActionListPath,
): PagedQuery<ModerationActionResponse> {
  const {api} = useServices();
  return usePagedQuery({
    queryKey: queryKeys.admin('actions', path),
    fetchPage: cursor => readData(api.GET(path, {params: {query: {cursor}}})),
  });
}

/** Reports the outcome in a toast and refreshes every query, since any screen can show the target. */
function useModerationCommand(
  sendRequest: () => Promise<unknown>,
  successMessage: string,
): ModerationCommand {
  const {dialogs, queryClient} = useServices();
  const refreshAdminQueries = useAdminRefresh();
  const {isPending, mutate} = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => dialogs.showToast(successMessage),
    onError: dialogs.showError,
    onSettled() {
      queryClient.invalidateQueries();
      // The command stays pending until the admin's own lists show its result.
      return refreshAdminQueries();
    },
  });
  return {isPending, execute: () => mutate()};
}

function useSanctionCommand(
  sendRequest: () => Promise<unknown>,
  texts: SanctionTexts,
): ModerationCommand {
  const {dialogs} = useServices();
  const command = useModerationCommand(sendRequest, texts.successMessage);
  return {
    isPending: command.isPending,
    async execute() {
      if (await dialogs.requestConfirmation({...texts, isDestructive: true})) {
        command.execute();
      }
    },
  };
}

export function useReportResolution(group: ReportGroup): {
  dismissal: ModerationCommand;
  sanction: ModerationCommand;
} {
  const {api} = useServices();

  function resolveReport(status: 'actioned' | 'dismissed'): Promise<unknown> {
    return readData(
      api.PATCH('/admin/reports/{report_id}', {
        params: {path: {report_id: group.id}},
        body: {status},
      }),
    );
  }

  return {
    dismissal: useModerationCommand(
      () => resolveReport('dismissed'),
      'Dismissed. You can undo this under Resolved.',
    ),
    sanction: useSanctionCommand(
      () => resolveReport('actioned'),
      getSanctionTexts(group.targetType, group.member.handle),
    ),
  };
}

export function useSuspension(member: ReportedMember): ModerationCommand {
  const {api} = useServices();
  return useSanctionCommand(
    () =>
      readData(
        api.PUT('/admin/suspensions/{user_id}', {
          params: {path: {user_id: member.id}},
        }),
      ),
    getSanctionTexts('member', member.handle),
  );
}

export function useActionUndo(
  action: ModerationActionResponse,
): ModerationCommand {
  const {api} = useServices();
  return useModerationCommand(
    () =>
      readData(
        api.POST('/admin/moderation-actions/{action_id}/undo', {
          params: {path: {action_id: action.id}},
        }),
      ),
    action.type === 'suspend'
      ? `${action.member.handle} is reinstated.`
      : `${ACTION_LABELS[action.type].undone}. The report is back under Open.`,
  );
}
