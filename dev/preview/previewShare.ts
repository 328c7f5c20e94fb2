/** Stands in for the system share sheet with a dialog that shows what a phone would share. */
export async function showShareDialog(text: string): Promise<void> {
  window.previewSharedTexts = [...(window.previewSharedTexts ?? []), text];

  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Share sheet';
  dialog.style.cssText = `margin-bottom: 0; width: 100%; max-width: 480px; box-sizing: border-box;
    padding: 20px; border: 0; border-radius: 20px 20px 0 0; color-scheme: light dark;
    font: 15px/1.6 system-ui`;
  dialog.innerHTML = `
    <strong>On a phone, the share sheet opens with this text</strong>
    <p tabindex="0" style="max-height: 40vh; overflow: auto; white-space: pre-wrap;
      unicode-bidi: plaintext"></p>
    <form method="dialog">
      <button autofocus style="width: 100%; height: 48px; font: inherit">Close share sheet</button>
    </form>`;
  dialog.querySelector('p')?.append(text);
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
}
