import type { ReactNode } from 'react';
import { DialogProvider } from './Dialog';
import { RepeatTapBlocker } from './RepeatTapBlocker';
import { SheetHost, SheetProvider } from './SheetHost';
import { ToastProvider } from './Toast';

/** The host is innermost, so that the content of a sheet can use every other overlay. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  return (
    <RepeatTapBlocker>
      <ToastProvider>
        <SheetProvider>
          <DialogProvider>
            <SheetHost>{children}</SheetHost>
          </DialogProvider>
        </SheetProvider>
      </ToastProvider>
    </RepeatTapBlocker>
  );
}
