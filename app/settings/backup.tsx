export { BackupScreen as default } from '@/components/settings/BackupScreen';
