const CC_BY_SA_4 = {
  license: 'CC BY-SA 4.0',
  licenseUrl: 'creativecommons.org/licenses/by-sa/4.0',
};

// Each `id` is the key of the credit's texts under `about.licenses.credits`.

export const ARTWORK_CREDITS = [
  {
    id: 'gameIcons',
    url: 'game-icons.net',
    license: 'CC BY 3.0',
    licenseUrl: 'creativecommons.org/licenses/by/3.0',
  },
  { id: 'lucide', url: 'lucide.dev', license: 'ISC, MIT', licenseUrl: 'lucide.dev/license' },
] as const;

export const REFERENCE_CREDITS = [
  {
    id: 'zaliznyak',
    url: 'github.com/gramdict/zalizniak-2010',
    license: 'CC BY-NC 4.0',
    licenseUrl: 'creativecommons.org/licenses/by-nc/4.0',
  },
  { id: 'openRussian', url: 'github.com/Badestrand/russian-dictionary', ...CC_BY_SA_4 },
  { id: 'dal', url: 'ru.wikisource.org', ...CC_BY_SA_4 },
  { id: 'nationalCorpus', url: 'universaldependencies.org', ...CC_BY_SA_4 },
  {
    id: 'torot',
    url: 'github.com/torottreebank',
    license: 'CC BY-NC-SA 3.0, 4.0',
    licenseUrl: 'creativecommons.org/licenses/by-nc-sa/4.0',
  },
] as const;

export type Credit = (typeof ARTWORK_CREDITS | typeof REFERENCE_CREDITS)[number];
