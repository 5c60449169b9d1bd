import type { Role } from 'react-native';

/** Returns the props that let the space bar activate a control with `role`. */
export type GetSpaceKeyProps = (role: Role, onPress: () => unknown) => object;
