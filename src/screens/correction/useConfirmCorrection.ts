import type { ConfirmWarnings } from '../../db/confirmation';
import { useConfirmWarnings } from '../shared/useTask';

export function useConfirmCorrection(): ConfirmWarnings {
  return useConfirmWarnings({ title: 'Change the result?', confirmLabel: 'Make the change' });
}
