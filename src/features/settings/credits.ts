import { strings } from '@/shared/constants/strings';

const { places, addresses, fonts, usages } = strings.settings.credits;

interface Credit {
  name: string;
  usage: string;
  license: string;
  url: string;
}

function createFontCredit(name: string, usage: string, path = `specimen/${name}`): Credit {
  return { name, usage, license: 'SIL OFL 1.1', url: `https://fonts.google.com/${path}` };
}

export const CREDIT_SECTIONS: { title: string; credits: Credit[] }[] = [
  {
    title: places,
    credits: [
      {
        name: 'GeoNames',
        usage: usages.geoNames,
        license: 'CC BY 4.0',
        url: 'https://www.geonames.org/',
      },
      {
        name: '© OpenStreetMap contributors',
        usage: usages.openStreetMap,
        license: 'ODbL',
        url: 'https://www.openstreetmap.org/copyright',
      },
      {
        name: 'Natural Earth',
        usage: usages.naturalEarth,
        license: 'Public domain',
        url: 'https://www.naturalearthdata.com/',
      },
      {
        name: 'Unicode CLDR',
        usage: usages.cldr,
        license: 'Unicode License',
        url: 'https://cldr.unicode.org/',
      },
    ],
  },
  {
    title: addresses,
    credits: [
      {
        name: 'Google’s address data',
        usage: usages.addressData,
        license: 'CC BY 4.0',
        url: 'https://github.com/google/libaddressinput',
      },
    ],
  },
  {
    title: fonts,
    credits: [
      createFontCredit('Fraunces', usages.fraunces),
      createFontCredit('Inter', usages.inter),
      createFontCredit('Caveat', usages.caveat),
      createFontCredit('Noto', usages.noto, 'noto'),
    ],
  },
];
