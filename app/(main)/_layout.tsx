export { MainLayout as default } from '../../src/screens/root/MainLayout';

export const unstable_settings = { anchor: '(tabs)' };
