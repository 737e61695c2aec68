/**
 * Sources: OBDb (Nissan-* and INFINITI-* generations.yaml), rynbrd/r51-ecu,
 * NilsonStroeder/openscan-obd and balrog-kun/nissan-qashqai-can-info.
 * Other rows are model-written from public production years.
 */
import { IN_PRODUCTION, defineModel, type ModelDefinition } from '../vehicles/modelDefinition';

export const NISSAN_MODELS: readonly ModelDefinition[] = [
  defineModel('350Z', 'sedan', [
    [2003, 2006, 'nissanPreCan'],
    [2007, 2009, 'nissanEarlyCan'],
  ]),
  defineModel('370Z', 'sedan', [[2009, 2020, 'nissanEarlyCan']]),
  defineModel('Almera', 'hatchback', [[1996, 2006, 'nissanPreCan']]),
  defineModel('Altima', 'sedan', [
    [1996, 2006, 'nissanPreCan'],
    [2007, 2012, 'nissanEarlyCan'],
    [2013, IN_PRODUCTION, 'nissanMixed'],
  ]),
  defineModel('Ariya', 'suv', [[2022, IN_PRODUCTION, 'nissan29Bit']]),
  defineModel('Armada', 'suv', [
    [2004, 2006, 'nissanPreCan'],
    [2007, 2015, 'nissanEarlyCan'],
    [2017, IN_PRODUCTION, 'nissanMixed'],
  ]),
  defineModel('Frontier', 'pickup', [
    [1998, 2004, 'nissanPreCan', 'D22'],
    [2005, 2019, 'nissanEarlyCan', 'D40'],
    [2020, IN_PRODUCTION, 'nissanMixed', 'D41'],
  ]),
  defineModel('GT-R', 'sedan', [[2009, 2025, 'nissanEarlyCan']]),
  defineModel('Juke', 'suv', [
    [2011, 2019, 'nissanMixed', 'F15'],
    [2020, IN_PRODUCTION, 'nissan29Bit', 'F16'],
  ]),
  defineModel('Kicks', 'suv', [
    [2017, 2024, 'nissanMixed'],
    [2025, IN_PRODUCTION, 'nissan29Bit'],
  ]),
  defineModel('Leaf', 'hatchback', [
    [2011, 2025, 'nissanMixed'],
    [2026, IN_PRODUCTION, 'nissan29Bit'],
  ]),
  defineModel('Maxima', 'sedan', [
    [1996, 2006, 'nissanPreCan'],
    [2007, 2015, 'nissanEarlyCan'],
    [2016, 2023, 'nissanMixed'],
  ]),
  defineModel(
    'Micra',
    'hatchback',
    [
      [1996, 2010, 'nissanPreCan'],
      [2011, IN_PRODUCTION, 'nissanMixed'],
    ],
    ['March'],
  ),
  defineModel('Murano', 'suv', [
    [2003, 2007, 'nissanEarlyCan', 'Z50'],
    [2008, 2014, 'nissanEarlyCan', 'Z51'],
    [2015, 2024, 'nissanMixed', 'Z52'],
    [2025, IN_PRODUCTION, 'nissan29Bit', 'Z53'],
  ]),
  defineModel(
    'Navara',
    'pickup',
    [
      [1998, 2004, 'nissanPreCan', 'D22'],
      [2005, 2015, 'nissanEarlyCan', 'D40'],
      [2016, IN_PRODUCTION, 'nissanMixed', 'D23'],
    ],
    ['NP300'],
  ),
  defineModel('Note', 'hatchback', [
    [2006, 2013, 'nissanEarlyCan', 'E11'],
    [2014, 2020, 'nissanMixed', 'E12'],
  ]),
  defineModel('NV200', 'suv', [[2010, 2021, 'nissanMixed']], ['e-NV200']),
  defineModel('Pathfinder', 'suv', [
    [1996, 2004, 'nissanPreCan', 'R50'],
    [2005, 2012, 'nissanR51', 'R51'],
    [2013, 2021, 'nissanMixed', 'R52'],
    [2022, IN_PRODUCTION, 'nissan29Bit', 'R53'],
  ]),
  defineModel('Patrol', 'suv', [
    [1998, 2009, 'nissanPreCan', 'Y61'],
    [2010, IN_PRODUCTION, 'nissanMixed', 'Y62'],
  ]),
  defineModel('Primera', 'sedan', [[1996, 2008, 'nissanPreCan']]),
  defineModel('Pulsar', 'hatchback', [[2014, 2018, 'nissanMixed']]),
  defineModel(
    'Qashqai',
    'suv',
    [
      [2007, 2013, 'nissanEarlyCan', 'J10'],
      [2014, 2020, 'nissanMixed', 'J11'],
      [2021, IN_PRODUCTION, 'nissan29Bit', 'J12'],
    ],
    ['Dualis'],
  ),
  defineModel('Rogue', 'suv', [
    [2008, 2013, 'nissanEarlyCan', 'S35'],
    [2014, 2020, 'nissanMixed', 'T32'],
    [2021, IN_PRODUCTION, 'nissan29Bit', 'T33'],
  ]),
  defineModel('Rogue Sport', 'suv', [[2017, 2022, 'nissanMixed']]),
  defineModel('Sentra', 'sedan', [
    [1996, 2006, 'nissanPreCan'],
    [2007, 2012, 'nissanEarlyCan', 'B16'],
    [2013, 2019, 'nissanMixed', 'B17'],
    [2020, IN_PRODUCTION, 'nissanMixed', 'B18'],
  ]),
  defineModel('Titan', 'pickup', [
    [2004, 2006, 'nissanPreCan'],
    [2007, 2015, 'nissanEarlyCan'],
    [2016, 2024, 'nissanMixed'],
  ]),
  defineModel(
    'Versa',
    'sedan',
    [
      [2007, 2011, 'nissanEarlyCan'],
      [2012, IN_PRODUCTION, 'nissanMixed'],
    ],
    ['Tiida'],
  ),
  defineModel('X-Trail', 'suv', [
    [2001, 2007, 'nissanPreCan', 'T30'],
    [2008, 2013, 'nissanEarlyCan', 'T31'],
    [2014, 2021, 'nissanMixed', 'T32'],
    [2022, IN_PRODUCTION, 'nissan29Bit', 'T33'],
  ]),
  defineModel('Xterra', 'suv', [
    [2000, 2004, 'nissanPreCan'],
    [2005, 2015, 'nissanEarlyCan'],
  ]),
  defineModel('Z', 'sedan', [[2023, IN_PRODUCTION, 'nissanMixed']]),
];

export const INFINITI_MODELS: readonly ModelDefinition[] = [
  defineModel('EX', 'suv', [[2008, 2013, 'nissanEarlyCan']]),
  defineModel('FX', 'suv', [
    [2003, 2006, 'nissanPreCan'],
    [2007, 2013, 'nissanEarlyCan'],
  ]),
  defineModel('G35', 'sedan', [
    [2003, 2006, 'nissanPreCan'],
    [2007, 2008, 'nissanEarlyCan'],
  ]),
  defineModel('G37', 'sedan', [[2008, 2013, 'nissanEarlyCan']], ['G25']),
  defineModel('JX', 'suv', [[2013, 2013, 'nissanMixed']]),
  defineModel('M', 'sedan', [[2006, 2013, 'nissanEarlyCan']]),
  defineModel('Q40', 'sedan', [[2015, 2015, 'nissanEarlyCan']]),
  defineModel('Q50', 'sedan', [[2014, 2024, 'nissanMixed']]),
  defineModel('Q60', 'sedan', [
    [2014, 2015, 'nissanEarlyCan'],
    [2017, 2022, 'nissanMixed'],
  ]),
  defineModel('Q70', 'sedan', [[2014, 2019, 'nissanMixed']]),
  defineModel('QX50', 'suv', [
    [2014, 2017, 'nissanEarlyCan'],
    [2019, IN_PRODUCTION, 'nissanMixed'],
  ]),
  defineModel('QX55', 'suv', [[2022, IN_PRODUCTION, 'nissanMixed']]),
  defineModel('QX56', 'suv', [
    [2004, 2006, 'nissanPreCan'],
    [2007, 2010, 'nissanEarlyCan'],
    [2011, 2013, 'nissanMixed'],
  ]),
  defineModel('QX60', 'suv', [
    [2014, 2021, 'nissanMixed'],
    [2022, IN_PRODUCTION, 'nissan29Bit'],
  ]),
  defineModel('QX70', 'suv', [[2014, 2017, 'nissanEarlyCan']]),
  defineModel('QX80', 'suv', [
    [2014, 2024, 'nissanMixed'],
    [2025, IN_PRODUCTION, 'nissan29Bit'],
  ]),
];
