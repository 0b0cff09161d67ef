import { useRef } from 'react';
import type { ConfirmWarnings } from '../../db/confirmation';
import { UserFacingError } from '../../domain/errors';
import { useShowDialog, type DialogOptions } from '../../ui/overlay/Dialog';

const WRITE_FAILURE_MESSAGE =
  'Nothing was changed. Check that the phone has free space, then try again.';

interface FailureText {
  title?: string;
  /** Displayed for errors that carry no user-facing message. */
  message?: string;
}

/** For writes that span several batches, which can fail after some have been committed. */
export const INTERRUPTED_TEXT: FailureText = {
  title: 'It stopped part of the way',
  message: 'Nothing was lost. Check that the phone has free space, then run it again to finish.',
};

/** Returns the text to display for `error`, and logs the error if it is unexpected. */
export function reportFailure(error: unknown, defaultMessage = WRITE_FAILURE_MESSAGE): string {
  if (error instanceof UserFacingError) return error.message;
  console.error(error);
  return defaultMessage;
}

/** Returns a runner that displays a task's failure, and ignores calls while a task is pending. */
export function useRunTask(): (task: () => Promise<unknown>, failureText?: FailureText) => void {
  const showDialog = useShowDialog();
  const isPending = useRef(false);
  return (task, { title = 'Not saved', message } = {}) => {
    if (isPending.current) return;
    isPending.current = true;
    void task()
      .catch((error: unknown) => showDialog({ title, paragraphs: [reportFailure(error, message)] }))
      .finally(() => {
        isPending.current = false;
      });
  };
}

export function useConfirmWarnings(options: Omit<DialogOptions, 'paragraphs'>): ConfirmWarnings {
  const showDialog = useShowDialog();
  return (warnings) => showDialog({ ...options, paragraphs: warnings });
}
