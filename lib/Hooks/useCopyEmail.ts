import {useServices} from './useServices';

/** Returns a function that copies `email` to the clipboard and confirms it in a toast. */
export function useCopyEmail(): (email: string) => void {
  const {adapters, dialogs} = useServices();
  return email => {
    adapters.sharing.copyText(email);
    dialogs.showToast('Email address copied');
  };
}
