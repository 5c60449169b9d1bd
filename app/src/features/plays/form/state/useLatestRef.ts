import { type RefObject, useLayoutEffect, useRef } from 'react';

/** For a callback that must read the latest `value` without changing its own identity. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
