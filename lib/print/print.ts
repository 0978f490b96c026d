import { printAsync } from 'expo-print';

/** In points. iOS takes its margins from here, and Android from the document. */
const A4 = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

/** Opens the system's print dialog, which can also save a PDF. */
export async function print(html: string): Promise<void> {
  await printAsync({ html, ...A4 }).catch((error: { code?: string }) => {
    // This is how iOS says that the dialog was closed without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
