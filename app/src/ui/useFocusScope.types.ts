import type { Ref } from 'react';
import type { View } from 'react-native';

/**
 * Returns a ref for a container. When `isActive` turns true, the focus moves into the container: to
 * the control that last had it, or else to the first heading.
 */
export type UseFocusScope = (isActive: boolean) => Ref<View>;
