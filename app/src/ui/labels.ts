export { SCORING_MODE_LABELS, STATUS_LABELS } from '@tracker/core/rules';

export const GUEST_NAME = 'Guest';
