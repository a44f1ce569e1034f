/** expo-print would print the app's own page, so this one gets a frame until it is printed. */
export function printPage(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: 'Print' });
  Object.assign(frame.style, { position: 'fixed', width: '0', height: '0', border: '0' });

  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}
