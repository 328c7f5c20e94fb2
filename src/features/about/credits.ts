export interface Credit {
  use: string;
  name: string;
  source: string;
}

export const CREDIT_GROUPS: readonly { title: string; credits: readonly Credit[] }[] = [
  {
    title: 'Quran',
    credits: [
      {
        use: 'Arabic text',
        name: 'King Fahd Glorious Quran Printing Complex',
        source: 'Narration of Hafs, from the @ghoran/text package',
      },
      {
        use: 'Arabic for search and screen readers',
        name: 'Tanzil Project',
        source: 'tanzil.net',
      },
      {
        use: 'Page layout and transliteration',
        name: 'Quran.com',
        source: 'The Madani print of 1405 AH, from the holy-quran-word-by-word-full-data package',
      },
      {
        use: 'Chapter names and juz',
        name: 'quran-json and quran-meta',
        source: 'Open-source packages',
      },
      { use: 'Recitation', name: 'Mishary Rashid Alafasy', source: 'From quranstatic' },
    ],
  },
  {
    title: 'Translation and commentary',
    credits: [
      { use: 'English translation', name: 'Saheeh International', source: 'From tanzil.net' },
      { use: 'Urdu translation', name: 'Abul A‘la Maududi', source: 'From tanzil.net' },
      { use: 'Roman Urdu', name: 'Abul A‘la Maududi', source: 'From fawazahmed0/quran-api' },
      {
        use: 'English tafseer',
        name: 'Tafsir Ibn Kathir, abridged',
        source: 'From spa5k/tafsir_api',
      },
      { use: 'Urdu tafseer', name: 'Tafsir as-Sa‘di', source: 'From spa5k/tafsir_api' },
    ],
  },
  {
    title: 'Fonts and icons',
    credits: [
      {
        use: 'Quran',
        name: 'KFGQPC Uthmanic Script Hafs',
        source: 'King Fahd Glorious Quran Printing Complex',
      },
      { use: 'Urdu', name: 'Noto Nastaliq Urdu', source: 'SIL Open Font License' },
      { use: 'Arabic names and quotations', name: 'Amiri', source: 'SIL Open Font License' },
      { use: 'Headings', name: 'Newsreader', source: 'SIL Open Font License' },
      { use: 'Icons', name: 'Lucide', source: 'ISC License' },
    ],
  },
];
