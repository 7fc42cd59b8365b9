export { MuseumScreen as default } from '@/components/museum/MuseumScreen';
