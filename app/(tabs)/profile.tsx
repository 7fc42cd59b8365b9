export { LoadingScreen as default } from '@/components/root/LoadingScreen';
