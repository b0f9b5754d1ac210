export { Paywall as default } from '@/components/pro/Paywall';
