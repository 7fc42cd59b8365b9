export { LettersScreen as default } from '@/components/about/LettersScreen';
