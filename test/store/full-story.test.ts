import { countWords } from '@/lib/progress/word-rules';
import { corpus } from '@/test/support/shipped-corpus';
import {
  createStoreServices,
  openTestStore,
  readProgressAfterRestart,
} from '@/test/support/test-store';

const questCount = corpus.quests.length;
const answerCount = corpus.quests.flatMap((quest) => quest.wordIds).length;

/** Stores every quest, then returns the progress that a new launch reads from the database file. */
async function playStory(isCorrect: boolean) {
  const services = await createStoreServices();
  const { playQuests } = await openTestStore(services);
  await playQuests(
    corpus.chapters.flatMap((chapter) => chapter.questIds),
    isCorrect,
  );
  return readProgressAfterRestart(services);
}

describe.each([
  { result: 'correct', isCorrect: true, expectedXp: answerCount * 10 + questCount * 20 + 40 * 50 },
  { result: 'wrong', isCorrect: false, expectedXp: questCount * 20 + 40 * 50 },
])('the whole story with only $result answers', ({ isCorrect, expectedXp }) => {
  let progress;

  beforeAll(async () => {
    progress = await playStory(isCorrect);
  });

  test('ends with 40 chapters done', () => {
    const statuses = corpus.chapters.map(({ id }) => progress.chapters[id].status);

    expect(statuses).toEqual(Array(40).fill('done'));
  });

  test('ends with 400 collected words', () => {
    expect(countWords(corpus.words, progress.words, 'collected')).toBe(400);
  });

  test('pays 10 XP per correct answer, 20 per quest and 50 per chapter', () => {
    expect(progress.profile.xp).toBe(expectedXp);
  });
});
