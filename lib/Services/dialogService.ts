import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {getErrorMessage} from '../Helpers/errorMessageHelper';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuAction {
  label: string;
  icon: IconDefinition;
  isDestructive?: boolean;
  onPress(): void;
}

type Dialog = {close(isConfirmed: boolean): void} & (
  | {type: 'confirmation'; confirmation: Confirmation}
  | {type: 'menu'; title: string; actions: MenuAction[]}
);

interface Toast {
  message: string;
  isError: boolean;
}

interface DialogState {
  dialog: Dialog | null;
  toast: Toast | null;
}

export interface DialogService {
  store: StoreApi<DialogState>;
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  showMenu(title: string, actions: MenuAction[]): void;
  /** Cancels the open dialog, if there is one. */
  dismissDialog(): void;
  showToast(message: string): void;
  showErrorToast(message: string): void;
  showError(error: unknown): void;
  hideToast(): void;
}

export function createDialogService(): DialogService {
  const store = createStore<DialogState>(() => ({dialog: null, toast: null}));

  function dismissDialog(): void {
    store.getState().dialog?.close(false);
  }

  function showDialog(dialog: Dialog): void {
    dismissDialog();
    store.setState({dialog});
  }

  function hideDialog(): void {
    store.setState({dialog: null});
  }

  function showErrorToast(message: string): void {
    store.setState({toast: {message, isError: true}});
  }

  return {
    store,
    requestConfirmation: confirmation =>
      new Promise(resolve =>
        showDialog({
          type: 'confirmation',
          confirmation,
          close(isConfirmed) {
            hideDialog();
            resolve(isConfirmed);
          },
        }),
      ),
    showMenu: (title, actions) =>
      showDialog({type: 'menu', title, actions, close: hideDialog}),
    dismissDialog,
    showToast: message => store.setState({toast: {message, isError: false}}),
    showErrorToast,
    showError: error => showErrorToast(getErrorMessage(error)),
    hideToast: () => store.setState({toast: null}),
  };
}
