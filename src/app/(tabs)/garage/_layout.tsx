export { TabStackLayout as default } from '@/components/shell/StackLayouts';
