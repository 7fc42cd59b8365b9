import { router } from 'expo-router';

export function openWordSetList(): void {
  router.navigate('/word-sets');
}

export function openWordSet(wordSetId: string): void {
  router.navigate(`/word-sets/${wordSetId}`);
}

export function openWordPicker(wordSetId: string): void {
  router.navigate(`/word-sets/${wordSetId}/words`);
}

export function openFlipCards(wordSetId: string): void {
  router.navigate(`/word-sets/${wordSetId}/cards`);
}
