// The one entry point of the lazily loaded transfer code. With two, Expo would move the parsers
// that they share into the common chunk, which the web app loads at start-up.
export { exportPlaysCsv } from '@tracker/core/transfer/csvExport';

export { ImportScreen } from './ImportScreen';
