const STYLES = `
  .system-dialog {
    position: fixed; box-sizing: border-box; max-width: none; max-height: none;
    margin: 0; padding: 0; border: 0; display: flex; flex-direction: column;
    justify-content: flex-end; overflow: hidden; color: #f1f5f9;
    background: rgb(0 0 0 / 50%); color-scheme: dark; user-select: none;
    font: 16px 'Inter Variable', system-ui, sans-serif;
  }
  .system-dialog::backdrop { background: none; }
  .system-dialog form {
    display: flex; flex-direction: column; gap: 20px; min-height: 0;
    padding: 24px 20px 32px; background: #0b1220; text-align: center;
  }
  .system-dialog h2 { margin: 0; font-size: 17px; }
  .system-dialog footer { display: flex; gap: 12px; }
  .system-dialog button, .system-dialog input {
    min-height: 48px; padding: 0 16px; border: 1px solid #64748b;
    border-radius: 10px; color: inherit; background: none; font: inherit;
  }
  .system-dialog button { flex: 1; font-weight: 600; cursor: pointer; }
  .system-dialog [type=submit] { border: 0; color: #0b1220; background: #93c5fd; }
`;

interface SystemDialogOptions {
  title: string;
  content: HTMLElement[];
  confirmLabel: string;
  onClose(isConfirmed: boolean): void;
}

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

/** Covers `#root` with a dialog, as a phone covers the app with its own UI. */
export function openSystemDialog({
  title,
  content,
  confirmLabel,
  onClose,
}: SystemDialogOptions): HTMLDialogElement {
  const root = document.getElementById('root');
  if (root === null) {
    throw new Error('The preview page has no element with id="root".');
  }
  const dialog = createElement('dialog', {
    className: 'system-dialog',
    ariaLabel: title,
    onclose() {
      dialog.remove();
      onClose(dialog.returnValue === 'confirm');
    },
  });
  const footer = createElement(
    'footer',
    {},
    createElement(
      'button',
      {type: 'button', onclick: () => dialog.close()},
      'Cancel',
    ),
    createElement('button', {type: 'submit', value: 'confirm'}, confirmLabel),
  );
  const heading = createElement('h2', {}, title);
  dialog.append(
    createElement('style', {}, STYLES),
    createElement('form', {method: 'dialog'}, heading, ...content, footer),
  );
  const {left, top, width, height} = root.getBoundingClientRect();
  dialog.style.cssText = `left:${left}px;top:${top}px;width:${width}px;height:${height}px`;
  root.append(dialog);
  dialog.showModal();
  return dialog;
}
