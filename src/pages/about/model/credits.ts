interface Credit {
  name: string;
  author: string;
  use: 'icons' | 'font' | 'map' | 'mapData';
  /** Absent for a work in the public domain. */
  licence?: string;
  url: string;
}

export const CREDITS: Credit[] = [
  {
    name: 'Streamline Pixel',
    author: 'Streamline',
    use: 'icons',
    licence: 'CC BY 4.0',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    name: 'Pixelarticons',
    author: 'Gerrit Halfmann',
    use: 'icons',
    licence: 'MIT',
    url: 'https://github.com/halfmage/pixelarticons',
  },
  {
    name: 'JetBrains Mono',
    author: 'The JetBrains Mono Project Authors',
    use: 'font',
    licence: 'SIL OFL 1.1',
    url: 'https://github.com/JetBrains/JetBrainsMono',
  },
  {
    name: 'Press Start 2P',
    author: 'The Press Start 2P Project Authors',
    use: 'font',
    licence: 'SIL OFL 1.1',
    url: 'https://fonts.google.com/specimen/Press+Start+2P',
  },
  {
    name: 'Fusion Pixel',
    author: 'TakWolf',
    use: 'font',
    licence: 'SIL OFL 1.1',
    url: 'https://github.com/TakWolf/fusion-pixel-font',
  },
  {
    name: 'Leaflet',
    author: 'Volodymyr Agafonkin, CloudMade',
    use: 'map',
    licence: 'BSD 2-Clause',
    url: 'https://leafletjs.com',
  },
  {
    name: 'Natural Earth',
    author: 'Tom Patterson, Nathaniel Vaughn Kelso',
    use: 'mapData',
    url: 'https://www.naturalearthdata.com',
  },
];
