export { EraMapScreen as default } from '@/components/story/map/EraMapScreen';
