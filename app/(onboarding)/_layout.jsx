export { default } from '@/components/layout/StackLayout';

export const unstable_settings = { anchor: 'welcome' };
