import about from './about.json';
import anagram from './anagram.json';
import common from './common.json';
import connect from './connect.json';
import errors from './errors.json';
import games from './games.json';
import hangman from './hangman.json';
import hub from './hub.json';
import hunt from './hunt.json';
import museum from './museum.json';
import pairs from './pairs.json';
import profile from './profile.json';
import quiz from './quiz.json';
import result from './result.json';
import sets from './sets.json';
import settings from './settings.json';
import story from './story.json';
import timeline from './timeline.json';
import word from './word.json';
import wordsearch from './wordsearch.json';

export const en = {
  about,
  anagram,
  common,
  connect,
  errors,
  games,
  hangman,
  hub,
  hunt,
  museum,
  pairs,
  profile,
  quiz,
  result,
  sets,
  settings,
  story,
  timeline,
  word,
  wordsearch,
};
