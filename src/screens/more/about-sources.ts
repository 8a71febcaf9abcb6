export const DATA_SOURCES = [
  { key: 'vbb', url: 'https://www.vbb.de/' },
  { key: 'osm', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'press', url: 'https://www.berlin.de/presse/' },
  { key: 'festivals', url: 'https://daten.berlin.de/' },
  { key: 'google', url: 'https://maps.google.com/help/terms_maps/' },
] as const;

export const LICENCES = [
  {
    name: 'SIL Open Font License 1.1',
    works: ['IBM Plex Sans', 'IBM Plex Serif'],
    url: 'https://spdx.org/licenses/OFL-1.1.html',
  },
  {
    name: 'Apache License 2.0',
    works: ['Material Design Icons', 'Fuse.js'],
    url: 'https://spdx.org/licenses/Apache-2.0.html',
  },
  {
    name: 'MIT License',
    works: [
      'React',
      'React Native',
      'Expo',
      'React Navigation',
      'TanStack Query',
      'Reanimated',
      'Gesture Handler',
      'FlashList',
      'Restyle',
      'Bottom Sheet',
      'react-native-maps',
      'i18next',
      'date-fns',
      'Zustand',
    ],
    url: 'https://spdx.org/licenses/MIT.html',
  },
  { name: 'ISC License', works: ['Supercluster'], url: 'https://spdx.org/licenses/ISC.html' },
];
