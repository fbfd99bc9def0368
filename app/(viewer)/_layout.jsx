export { default } from '@/components/layout/StackLayout';

// A viewer's app opens on this screen, and going back from a link leads to it.
export const unstable_settings = { anchor: 'following/index' };
