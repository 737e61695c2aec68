export { ModalStackLayout as default } from '@/components/shell/StackLayouts';
