export { HuntStartScreen as default } from '@/components/hunt/start/HuntStartScreen';
