export { BackupListScreen as default } from '@/components/coding/BackupListScreen';
