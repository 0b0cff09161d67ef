import { createContext, useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRequiredContext } from '../requiredContext';
import { Text } from '../Text';
import { createStyles, layout, RADIUS, SPACE } from '../theme';
import { Sheet } from './Sheet';

/** Displays a progress sheet until `task` settles. */
type RunWithProgress = <Result>(
  title: string,
  task: (onProgress: (fraction: number) => void) => Promise<Result>,
) => Promise<Result>;

interface Progress {
  title: string;
  percent: number;
}

const RunWithProgressContext = createContext<RunWithProgress | null>(null);

export function useRunWithProgress(): RunWithProgress {
  return useRequiredContext(RunWithProgressContext);
}

function ProgressSheet({ title, percent }: Progress) {
  const styles = useStyles();
  return (
    <Sheet title={title}>
      <View style={layout.padded}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
        <Text color="textMuted">{percent}% done. Keep the app open.</Text>
      </View>
    </Sheet>
  );
}

export function ProgressProvider({ children }: { children: ReactNode }) {
  const [progress, setProgress] = useState<Progress>();
  const runWithProgress = useCallback<RunWithProgress>(async (title, task) => {
    setProgress({ title, percent: 0 });
    try {
      return await task((fraction) => {
        const percent = Math.floor(fraction * 100);
        setProgress((current) => (current?.percent === percent ? current : { title, percent }));
      });
    } finally {
      setProgress(undefined);
    }
  }, []);
  return (
    <RunWithProgressContext value={runWithProgress}>
      {children}
      {progress && <ProgressSheet {...progress} />}
    </RunWithProgressContext>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: RADIUS, overflow: 'hidden', backgroundColor: colors.divider },
  bar: { height: SPACE.lg, backgroundColor: colors.selected },
}));
