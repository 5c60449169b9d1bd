import type { ProgressReporter } from '@tracker/core/transfer';
import { useEffect, useState } from 'react';

import { createTimeSlicedReporter } from './timeSlicing';

type Task<Value> = (reportProgress: ProgressReporter) => Promise<Value>;

interface TaskOutcome<Value> {
  /** The latest successful result. It stays while a later run is in progress, or if that fails. */
  value?: Value;
  error?: unknown;
}

interface TaskState<Value> extends TaskOutcome<Value> {
  /** The completed fraction, or null once `task` has finished. */
  progress: number | null;
}

/** Runs the memoized `task` in time slices. A new task, or unmounting, cancels the current run. */
export function useProgressTask<Value>(task: Task<Value>): TaskState<Value> {
  const [running, setRunning] = useState({ task, progress: 0 });
  const [finished, setFinished] = useState<TaskOutcome<Value> & { task?: Task<Value> }>({});

  useEffect(() => {
    let isCancelled = false;
    const reportProgress = createTimeSlicedReporter((progress) => {
      if (isCancelled) throw new Error('Task cancelled');
      setRunning({ task, progress });
    });

    function finishRun(outcome: TaskOutcome<Value>): void {
      if (!isCancelled) setFinished(({ value }) => ({ task, value, ...outcome }));
    }

    reportProgress(0)
      .then(() => task(reportProgress))
      .then(
        (value) => finishRun({ value }),
        (error: unknown) => finishRun({ error }),
      );
    return () => {
      isCancelled = true;
    };
  }, [task]);

  if (finished.task === task)
    return { value: finished.value, error: finished.error, progress: null };
  return { value: finished.value, progress: running.task === task ? running.progress : 0 };
}
