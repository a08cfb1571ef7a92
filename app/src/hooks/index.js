export { useCorrection, useDelivered, useFileUri, useOutboxActions, usePending, useSubmit } from './outbox';
export { useCan, useOnline, useUser } from './session';
export { useDownload } from './useDownload';
export { useFilters } from './useFilters';
export { useForm } from './useForm';
export { useLargeText } from './useLargeText';
export { useChosenOutlet, useOutlets, useTimeZone } from './useOutlets';
export { useRemembered } from './useRemembered';
export { useWide } from './useWide';
