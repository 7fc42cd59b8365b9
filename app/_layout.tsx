export { RootNavigator as default } from '@/components/navigation/RootNavigator';
export { RenderErrorScreen as ErrorBoundary } from '@/components/root/RenderErrorScreen';

/** Keeps the tabs below every other screen, so that Back always has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
