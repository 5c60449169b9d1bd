import type { GetSpaceKeyProps } from './spaceKey.types';

/** iOS and Android activate any focused control from a hardware keyboard. */
export const getSpaceKeyProps: GetSpaceKeyProps = () => ({});
