/**
 * Sources: OBDb (generations.yaml) and BMW's service bulletin on the introduction of D-CAN.
 * Other rows are model-written from public production years.
 */
import { IN_PRODUCTION, defineModel, type ModelDefinition } from '../vehicles/modelDefinition';

export const BMW_MODELS: readonly ModelDefinition[] = [
  defineModel(
    '1 Series',
    'hatchback',
    [
      [2004, 2006, 'bmwPreCan', 'E87'],
      [2007, 2011, 'bmwE', 'E87'],
      [2012, 2019, 'bmwF', 'F20'],
      [2020, IN_PRODUCTION, 'bmwG', 'F40'],
    ],
    [/^m?1\d\d$/, '1er', 'Seria 1', 'Series 1', '1M'],
  ),
  defineModel(
    '2 Series',
    'sedan',
    [
      [2014, 2021, 'bmwF', 'F22'],
      [2022, IN_PRODUCTION, 'bmwG', 'G42'],
    ],
    [/^m?2\d\d$/, '2er', 'Seria 2', 'Series 2', 'M2'],
  ),
  defineModel(
    '3 Series',
    'sedan',
    [
      [1996, 1998, 'bmwPreCan', 'E36'],
      [1999, 2004, 'bmwPreCan', 'E46'],
      [2005, 2006, 'bmwPreCan', 'E90'],
      [2007, 2011, 'bmwE', 'E90'],
      [2012, 2018, 'bmwF', 'F30'],
      [2019, IN_PRODUCTION, 'bmwG', 'G20'],
    ],
    [/^m?3\d\d$/, '3er', 'Seria 3', 'Series 3', 'M3'],
  ),
  defineModel(
    '4 Series',
    'sedan',
    [
      [2014, 2020, 'bmwF', 'F32'],
      [2021, IN_PRODUCTION, 'bmwG', 'G22'],
    ],
    [/^m?4\d\d$/, '4er', 'Seria 4', 'Series 4', 'M4'],
  ),
  defineModel(
    '5 Series',
    'sedan',
    [
      [1996, 2003, 'bmwPreCan', 'E39'],
      [2004, 2006, 'bmwPreCan', 'E60'],
      [2007, 2010, 'bmwE', 'E60'],
      [2011, 2016, 'bmwF', 'F10'],
      [2017, 2023, 'bmwG', 'G30'],
      [2024, IN_PRODUCTION, 'bmwG', 'G60'],
    ],
    [/^m?5\d\d$/, '5er', 'Seria 5', 'Series 5', 'M5'],
  ),
  defineModel(
    '6 Series',
    'sedan',
    [
      [2004, 2006, 'bmwPreCan', 'E63'],
      [2007, 2010, 'bmwE', 'E63'],
      [2011, 2017, 'bmwF', 'F13'],
      [2018, 2023, 'bmwG', 'G32'],
    ],
    [/^6\d\d$/, '6er', 'Seria 6', 'Series 6', 'M6'],
  ),
  defineModel(
    '7 Series',
    'sedan',
    [
      [1996, 2001, 'bmwPreCan', 'E38'],
      [2002, 2008, 'bmwPreCan', 'E65'],
      [2009, 2015, 'bmwF', 'F01'],
      [2016, 2022, 'bmwG', 'G11'],
      [2023, IN_PRODUCTION, 'bmwG', 'G70'],
    ],
    [/^m?7\d\d$/, '7er', 'Seria 7', 'Series 7'],
  ),
  defineModel(
    '8 Series',
    'sedan',
    [[2018, IN_PRODUCTION, 'bmwG', 'G15']],
    [/^m?8\d\d$/, '8er', 'Seria 8', 'Series 8', 'M8'],
  ),
  defineModel('i3', 'hatchback', [[2013, 2022, 'bmwF']]),
  defineModel('i4', 'sedan', [[2021, IN_PRODUCTION, 'bmwG']]),
  defineModel('i5', 'sedan', [[2023, IN_PRODUCTION, 'bmwG']]),
  defineModel('i7', 'sedan', [[2022, IN_PRODUCTION, 'bmwG']]),
  defineModel('i8', 'sedan', [[2014, 2020, 'bmwF']]),
  defineModel('iX', 'suv', [[2021, IN_PRODUCTION, 'bmwG']]),
  defineModel('iX1', 'suv', [[2022, IN_PRODUCTION, 'bmwG']]),
  defineModel('iX3', 'suv', [[2020, IN_PRODUCTION, 'bmwG']]),
  defineModel('X1', 'suv', [
    [2009, 2015, 'bmwE', 'E84'],
    [2016, 2022, 'bmwF', 'F48'],
    [2023, IN_PRODUCTION, 'bmwG', 'U11'],
  ]),
  defineModel('X2', 'suv', [
    [2018, 2023, 'bmwF', 'F39'],
    [2024, IN_PRODUCTION, 'bmwG', 'U10'],
  ]),
  defineModel('X3', 'suv', [
    [2004, 2006, 'bmwPreCan', 'E83'],
    [2007, 2010, 'bmwE', 'E83'],
    [2011, 2017, 'bmwF', 'F25'],
    [2018, 2024, 'bmwG', 'G01'],
    [2025, IN_PRODUCTION, 'bmwG', 'G45'],
  ]),
  defineModel('X4', 'suv', [
    [2014, 2018, 'bmwF', 'F26'],
    [2019, IN_PRODUCTION, 'bmwG', 'G02'],
  ]),
  defineModel('X5', 'suv', [
    [2000, 2006, 'bmwPreCan', 'E53'],
    [2007, 2013, 'bmwE', 'E70'],
    [2014, 2018, 'bmwF', 'F15'],
    [2019, IN_PRODUCTION, 'bmwG', 'G05'],
  ]),
  defineModel('X6', 'suv', [
    [2008, 2014, 'bmwE', 'E71'],
    [2015, 2019, 'bmwF', 'F16'],
    [2020, IN_PRODUCTION, 'bmwG', 'G06'],
  ]),
  defineModel('X7', 'suv', [[2019, IN_PRODUCTION, 'bmwG', 'G07']]),
  defineModel('Z3', 'sedan', [[1996, 2002, 'bmwPreCan']]),
  defineModel('Z4', 'sedan', [
    [2003, 2008, 'bmwPreCan', 'E85'],
    [2009, 2016, 'bmwE', 'E89'],
    [2019, IN_PRODUCTION, 'bmwG', 'G29'],
  ]),
];

export const MINI_MODELS: readonly ModelDefinition[] = [
  defineModel('Aceman', 'suv', [[2024, IN_PRODUCTION, 'bmwG', 'J05']]),
  defineModel(
    'Clubman',
    'hatchback',
    [
      [2008, 2014, 'miniR', 'R55'],
      [2015, 2024, 'bmwF', 'F54'],
    ],
    [/clubman$/],
  ),
  defineModel(
    'Convertible',
    'hatchback',
    [
      [2004, 2008, 'bmwPreCan', 'R52'],
      [2009, 2015, 'miniR', 'R57'],
      [2016, 2024, 'bmwF', 'F57'],
      [2025, IN_PRODUCTION, 'bmwG', 'F67'],
    ],
    [/convertible$/, /cabrio$/],
  ),
  defineModel(
    'Cooper',
    'hatchback',
    [
      [2001, 2006, 'bmwPreCan', 'R50'],
      [2007, 2013, 'miniR', 'R56'],
      [2014, 2023, 'bmwF', 'F56'],
      [2024, IN_PRODUCTION, 'bmwG', 'F66'],
    ],
    ['Hatch', 'Hardtop', 'One', 'JCW'],
  ),
  defineModel(
    'Countryman',
    'suv',
    [
      [2010, 2016, 'miniR', 'R60'],
      [2017, 2023, 'bmwF', 'F60'],
      [2024, IN_PRODUCTION, 'bmwG', 'U25'],
    ],
    [/countryman$/],
  ),
  defineModel('Coupé', 'hatchback', [[2012, 2015, 'miniR', 'R58']], [/coupe$/]),
  defineModel('Paceman', 'suv', [[2013, 2016, 'miniR', 'R61']], [/paceman$/]),
  defineModel('Roadster', 'hatchback', [[2012, 2015, 'miniR', 'R59']], [/roadster$/]),
];
