export { BadgeGrid as default } from '@/components/badges/BadgeGrid';
