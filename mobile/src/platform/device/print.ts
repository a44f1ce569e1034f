import { printAsync } from 'expo-print';

/** Opens the system's print dialog for a page of HTML, which it can also save as a PDF. */
export async function printPage(html: string) {
  await printAsync({ html }).catch((error: unknown) => {
    // iOS reports a closed dialog as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
