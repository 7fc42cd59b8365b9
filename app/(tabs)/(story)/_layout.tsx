export { StackNavigator as default } from '@/components/navigation/StackNavigator';

export const unstable_settings = { anchor: 'index' };
