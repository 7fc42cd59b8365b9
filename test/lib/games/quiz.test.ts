import fc from 'fast-check';

import { quizDefinition } from '@/lib/games/quiz';
import { getSynonymKey } from '@/lib/games/synonyms';
import { createSelectionContext } from '@/test/support/selection-context';
import { corpus, getWordByText } from '@/test/support/shipped-corpus';

function assertForAnyBoard(assertBoard) {
  fc.assert(
    fc.property(fc.constantFrom(...corpus.words), fc.integer(), (word, seed) => {
      assertBoard(
        quizDefinition.createBoard([word], {
          ...createSelectionContext({ seed }),
          origin: 'hub',
          boardIndex: 0,
        }),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
}

test.each(['ru', 'en'])('the four options have distinct meanings in %s', (language) => {
  assertForAnyBoard(({ options }) =>
    expect(new Set(options.map((word) => word.meaning[language])).size).toBe(4),
  );
});

test('the options include the asked word', () => {
  assertForAnyBoard(({ word, options }) => expect(options).toContain(word));
});

test('no two options are synonyms', () => {
  assertForAnyBoard(({ options }) => expect(new Set(options.map(getSynonymKey)).size).toBe(4));
});

test('distractors share the era of the asked word', () => {
  assertForAnyBoard(({ word, options }) =>
    expect(options.map((option) => option.eraId)).toEqual(Array(4).fill(word.eraId)),
  );
});

test('the distractors of a noun are nouns', () => {
  assertForAnyBoard(({ word, options }) => {
    fc.pre(word.partOfSpeech === 'noun');
    expect(options.map((option) => option.partOfSpeech)).toEqual(Array(4).fill('noun'));
  });
});

test('only the asked word is a correct answer', () => {
  assertForAnyBoard((board) => {
    const correctOptions = board.options.filter(
      ({ id }) => quizDefinition.reduceBoard(board, { selectedWordId: id }).answers[0].isCorrect,
    );
    expect(correctOptions).toEqual([board.word]);
  });
});

describe('a citation question', () => {
  const revealingExample = { text: 'Поясъ с мошною, в мошне золотые', wordForm: 'мошною' };
  const safeExample = { text: 'Мошна пуста', wordForm: 'Мошна' };

  function createQuestion(examples) {
    const context = { ...createSelectionContext({ seed: 1 }), origin: 'review', boardIndex: 2 };
    return quizDefinition.createBoard([{ ...getWordByText('мошна'), examples }], context).question;
  }

  test('skips the citations that show another form of the word', () => {
    const question = createQuestion([safeExample, revealingExample, revealingExample]);

    expect(question).toEqual({ type: 'citation-to-word', example: safeExample });
  });

  test('is replaced by the meaning if every citation shows another form of the word', () => {
    expect(createQuestion([revealingExample])).toEqual({ type: 'meaning-to-word' });
  });
});
