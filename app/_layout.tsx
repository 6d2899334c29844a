import { ErrorScreen } from '@/components/shell/error-screen';

export { RootStack as default } from '@/components/shell/root-stack';

// `anchor` puts the jobs list under a deep-linked screen, so that screen has a back target.
export const unstable_settings = { anchor: 'index', screenErrorBoundary: ErrorScreen };
