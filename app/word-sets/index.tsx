export { WordSetListScreen as default } from '@/components/word-sets/WordSetListScreen';
