/** Stands in for the share sheet: shows the text and copies it. */
export async function showSharedText(text: string): Promise<void> {
  const dialog = document.createElement('dialog');
  const content = Object.assign(document.createElement('pre'), {
    textContent: text,
  });
  const closeButton = Object.assign(document.createElement('button'), {
    textContent: 'Close · 关闭',
  });
  closeButton.addEventListener('click', () => dialog.close());
  dialog.addEventListener('close', () => dialog.remove());
  dialog.append(closeButton, content);
  document.body.append(dialog);
  dialog.showModal();
  await navigator.clipboard.writeText(text);
  closeButton.after(' Copied · 已复制');
}
