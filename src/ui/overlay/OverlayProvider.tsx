import type { ReactNode } from 'react';
import { DialogProvider } from './Dialog';
import { ProgressProvider } from './Progress';
import { SheetHost, SheetProvider } from './SheetHost';
import { ToastProvider } from './Toast';

/** The host is innermost, so that the content of a sheet can use every other overlay. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  return (
    <ToastProvider>
      <SheetProvider>
        <DialogProvider>
          <ProgressProvider>
            <SheetHost>{children}</SheetHost>
          </ProgressProvider>
        </DialogProvider>
      </SheetProvider>
    </ToastProvider>
  );
}
