/**
 * Sources: commaai/opendbc (volkswagen/values.py), OBDb (generations.yaml), Kanaduchi/vwcoding
 * and orviwan/vibesODB2.
 * Other rows are model-written from public production years.
 */
import { IN_PRODUCTION, defineModel, type ModelDefinition } from '../vehicles/modelDefinition';

export const VOLKSWAGEN_MODELS: readonly ModelDefinition[] = [
  // From 2023 the Amarok has Ford's electronics, which no platform of this family describes.
  defineModel('Amarok', 'pickup', [[2010, 2022, 'vagPq25', 'Mk1', '2H']]),
  defineModel('Arteon', 'sedan', [[2017, 2024, 'vagMqb', 'Mk1', '3H', 'AN']]),
  defineModel('Atlas', 'suv', [[2018, IN_PRODUCTION, 'vagMqb', 'Mk1', 'CA']], ['Teramont']),
  defineModel('Beetle', 'hatchback', [
    [1998, 2011, 'vagPreCan', 'Mk1', '9C', '1C', '1Y'],
    [2012, 2019, 'vagPq35', 'Mk2', 'AT'],
  ]),
  defineModel('Bora', 'sedan', [[1998, 2005, 'vagPreCan']]),
  defineModel('Caddy', 'suv', [
    [1996, 2003, 'vagPreCan', 'Mk2', '9K'],
    [2004, 2020, 'vagPq35', 'Mk3', '2K'],
    [2021, IN_PRODUCTION, 'vagMqbEvo', 'Mk5', 'SK'],
  ]),
  defineModel('CC', 'sedan', [[2008, 2017, 'vagPq35']], ['Passat CC']),
  defineModel('Crafter', 'suv', [[2017, IN_PRODUCTION, 'vagMqb', 'Mk2', 'SY', 'SZ', 'UY', 'UZ']]),
  defineModel('Eos', 'sedan', [[2006, 2016, 'vagPq35', 'Mk1', '1F']]),
  defineModel('Fox', 'hatchback', [[2004, 2011, 'vagPreCan', 'Mk1', '5Z']]),
  defineModel(
    'Golf',
    'hatchback',
    [
      [1996, 1997, 'vagPreCan', 'Mk3', '1H'],
      [1998, 2003, 'vagPreCan', 'Mk4', '1J'],
      [2004, 2008, 'vagPq35', 'Mk5', '1K'],
      [2009, 2012, 'vagPq35', 'Mk6', '1K', '5K', 'AJ'],
      [2013, 2019, 'vagMqb', 'Mk7', 'AU', '5G', 'BA', 'BE'],
      [2020, IN_PRODUCTION, 'vagMqbEvo', 'Mk8', 'CD'],
    ],
    ['e-Golf', 'GTI', 'Rabbit'],
  ),
  defineModel(
    'Golf Cabriolet',
    'hatchback',
    [
      [1996, 2002, 'vagPreCan'],
      [2011, 2016, 'vagPq35'],
    ],
    ['Golf Cabrio'],
  ),
  defineModel('Golf Plus', 'hatchback', [[2005, 2014, 'vagPq35']]),
  defineModel('Golf Sportsvan', 'hatchback', [[2014, 2020, 'vagMqb']], ['Golf SV', 'Sportsvan']),
  defineModel('ID. Buzz', 'suv', [[2022, IN_PRODUCTION, 'vagMeb', 'Mk1', 'EB']]),
  defineModel('ID.3', 'hatchback', [[2020, IN_PRODUCTION, 'vagMeb', 'Mk1', 'E1']]),
  defineModel('ID.4', 'suv', [[2021, IN_PRODUCTION, 'vagMeb', 'Mk1', 'E2', 'E8']]),
  defineModel('ID.5', 'suv', [[2022, IN_PRODUCTION, 'vagMeb']]),
  defineModel('ID.7', 'sedan', [[2023, IN_PRODUCTION, 'vagMeb', 'Mk1', 'ED']]),
  defineModel('Jetta', 'sedan', [
    [1996, 2005, 'vagPreCan', 'Mk4', '9M'],
    [2006, 2010, 'vagPq35', 'Mk5', '1K'],
    [2011, 2018, 'vagPq35', 'Mk6', '16', 'AJ'],
    [2019, IN_PRODUCTION, 'vagMqb', 'Mk7', 'BU'],
  ]),
  defineModel('Lupo', 'hatchback', [[1998, 2005, 'vagPreCan', 'Mk1', '6X']]),
  defineModel('Multivan', 'suv', [
    [1996, 2009, 'vagPreCan'],
    [2010, 2015, 'vagPq25', 'T5'],
    [2016, 2019, 'vagPq25', 'T6'],
    [2020, 2021, 'vagMqb', 'T6.1'],
    [2022, IN_PRODUCTION, 'vagMqbEvo', 'T7', 'ST'],
  ]),
  defineModel('Passat', 'sedan', [
    [1996, 2005, 'vagPreCan', 'B5', '3B'],
    [2006, 2010, 'vagPq35', 'B6', '3C'],
    [2011, 2014, 'vagPq35', 'B7', '3C'],
    [2015, 2023, 'vagMqb', 'B8', '3C', '3G'],
    [2024, IN_PRODUCTION, 'vagMqbEvo', 'B9', 'CJ'],
  ]),
  defineModel(
    'Passat (North America)',
    'sedan',
    [[2012, 2022, 'vagPq35', 'NMS', 'A3']],
    ['Passat NMS', 'Passat US', 'Passat USA'],
  ),
  defineModel('Phaeton', 'sedan', [[2002, 2016, 'vagPreCan', 'Mk1', '3D']]),
  defineModel('Polo', 'hatchback', [
    [1996, 2001, 'vagPreCan', 'Mk3', '6N'],
    [2002, 2006, 'vagPreCan', 'Mk4', '9N'],
    [2007, 2009, 'vagPq25', 'Mk4', '9N'],
    [2010, 2014, 'vagPq25', '6R', '6R'],
    [2015, 2017, 'vagPq26', '6C', '6R'],
    [2018, IN_PRODUCTION, 'vagMqb', 'Mk6', 'AW'],
  ]),
  defineModel('Scirocco', 'hatchback', [[2008, 2017, 'vagPq35', 'Mk3', '13']]),
  defineModel('Sharan', 'suv', [
    [1996, 2010, 'vagPreCan', 'Mk1', '7M'],
    [2011, 2022, 'vagPq35', 'Mk2', '7N'],
  ]),
  defineModel('T-Cross', 'suv', [[2019, IN_PRODUCTION, 'vagMqb', 'Mk1', 'C1']]),
  defineModel('T-Roc', 'suv', [
    [2018, 2025, 'vagMqb', 'Mk1', 'A1'],
    [2026, IN_PRODUCTION, 'vagMqbEvo', 'Mk2'],
  ]),
  defineModel('Taigo', 'suv', [[2021, IN_PRODUCTION, 'vagMqb', 'Mk1', 'CS']]),
  defineModel('Taos', 'suv', [[2022, IN_PRODUCTION, 'vagMqb', 'Mk1', 'B2']]),
  defineModel('Tayron', 'suv', [[2025, IN_PRODUCTION, 'vagMqbEvo']]),
  defineModel('Tiguan', 'suv', [
    [2008, 2016, 'vagPq35', 'Mk1', '5N'],
    [2017, 2023, 'vagMqb', 'Mk2', '5N', 'AD', 'AX', 'BW'],
    [2024, IN_PRODUCTION, 'vagMqbEvo', 'Mk3', 'CT'],
  ]),
  defineModel('Touareg', 'suv', [
    [2003, 2010, 'vagPreCan', 'Mk1'],
    [2011, 2018, 'vagMlb', 'Mk2', '7P'],
    [2019, IN_PRODUCTION, 'vagMlbEvo', 'Mk3', 'CR'],
  ]),
  defineModel('Touran', 'suv', [
    [2003, 2015, 'vagPq35', 'Mk1', '1T'],
    [2016, IN_PRODUCTION, 'vagMqb', 'Mk2', '1T'],
  ]),
  defineModel(
    'Transporter',
    'suv',
    [
      [1996, 2009, 'vagPreCan'],
      [2010, 2015, 'vagPq25', 'T5', '7H'],
      [2016, 2019, 'vagPq25', 'T6', '7H'],
      [2020, 2024, 'vagMqb', 'T6.1', '7H', '7L'],
    ],
    ['Caravelle', 'T4', 'T5', 'T6', 'T6.1'],
  ),
  defineModel('up!', 'hatchback', [[2012, 2023, 'vagPq25', 'Mk1', 'AA']], ['e-up!']),
];

export const AUDI_MODELS: readonly ModelDefinition[] = [
  defineModel(
    'A1',
    'hatchback',
    [
      [2010, 2018, 'vagPq25', '8X', '8X'],
      [2019, IN_PRODUCTION, 'vagMqb', 'GB', 'GB'],
    ],
    ['S1'],
  ),
  defineModel('A2', 'hatchback', [[2000, 2005, 'vagPreCan', '8Z', '8Z']]),
  defineModel(
    'A3',
    'hatchback',
    [
      [1996, 2003, 'vagPreCan', '8L', '8L'],
      [2004, 2012, 'vagPq35', '8P', '8P', 'FM'],
      [2013, 2020, 'vagMqb', '8V', '8V', 'FF'],
      [2021, IN_PRODUCTION, 'vagMqbEvo', '8Y', 'GY'],
    ],
    ['S3', 'RS 3'],
  ),
  defineModel(
    'A4',
    'sedan',
    [
      [1996, 2000, 'vagPreCan', 'B5', '8D'],
      [2001, 2004, 'vagPreCan', 'B6', '8E'],
      [2005, 2007, 'vagPreCan', 'B7', '8E'],
      [2008, 2015, 'vagMlb', 'B8', '8K', 'FL'],
      [2016, 2025, 'vagMlbEvo', 'B9', 'F4'],
    ],
    ['S4', 'RS 4'],
  ),
  defineModel(
    'A5',
    'sedan',
    [
      [2008, 2016, 'vagMlb', 'B8', '8T', '8F'],
      [2017, 2024, 'vagMlbEvo', 'B9', 'F5'],
      [2025, IN_PRODUCTION, 'vagMlbEvo', 'B10'],
    ],
    ['S5', 'RS 5'],
  ),
  defineModel(
    'A6',
    'sedan',
    [
      [1996, 2004, 'vagPreCan', 'C5', '4B'],
      [2005, 2011, 'vagMlb', 'C6', '4F'],
      [2012, 2018, 'vagMlb', 'C7', '4G', 'FC'],
      [2019, IN_PRODUCTION, 'vagMlbEvo', 'C8', 'F2'],
    ],
    ['S6', 'RS 6'],
  ),
  defineModel(
    'A7',
    'sedan',
    [
      [2011, 2017, 'vagMlb', 'C7', '4G', 'FC'],
      [2018, IN_PRODUCTION, 'vagMlbEvo', 'C8', 'F2'],
    ],
    ['S7', 'RS 7'],
  ),
  defineModel(
    'A8',
    'sedan',
    [
      [1996, 2002, 'vagPreCan', 'D2', '4D'],
      [2003, 2009, 'vagMlb', 'D3', '4E'],
      [2010, 2017, 'vagMlb', 'D4', '4H'],
      [2018, IN_PRODUCTION, 'vagMlbEvo', 'D5', 'F8'],
    ],
    ['S8'],
  ),
  defineModel('e-tron', 'suv', [[2019, 2025, 'vagMlbEvo', 'GE', 'GE']], ['Q8 e-tron']),
  defineModel('e-tron GT', 'sedan', [[2021, IN_PRODUCTION, 'vagMlbEvo']]),
  defineModel('Q2', 'suv', [[2017, IN_PRODUCTION, 'vagMqb', 'GA', 'GA']], ['SQ2']),
  defineModel(
    'Q3',
    'suv',
    [
      [2012, 2018, 'vagPq35', '8U', '8U', 'FS'],
      [2019, 2025, 'vagMqb', 'F3', 'F3'],
      [2026, IN_PRODUCTION, 'vagMqbEvo', 'FJ'],
    ],
    ['RS Q3'],
  ),
  defineModel('Q4 e-tron', 'suv', [[2021, IN_PRODUCTION, 'vagMeb', 'FZ', 'FZ']], ['Q4']),
  defineModel(
    'Q5',
    'suv',
    [
      [2009, 2016, 'vagMlb', '8R', '8R', 'FP'],
      [2017, 2024, 'vagMlbEvo', 'FY', 'FY'],
      [2025, IN_PRODUCTION, 'vagMlbEvo', 'GU'],
    ],
    ['SQ5'],
  ),
  defineModel(
    'Q7',
    'suv',
    [
      [2006, 2015, 'vagMlb', '4L', '4L', 'FE'],
      [2016, IN_PRODUCTION, 'vagMlbEvo', '4M', '4M', 'F7'],
    ],
    ['SQ7'],
  ),
  defineModel('Q8', 'suv', [[2018, IN_PRODUCTION, 'vagMlbEvo', '4M', 'F1']], ['SQ8', 'RS Q8']),
  defineModel(
    'TT',
    'sedan',
    [
      [1999, 2006, 'vagPreCan', 'Mk1', '8N'],
      [2007, 2014, 'vagPq35', 'Mk2', '8J', 'FK'],
      [2015, 2023, 'vagMqb', 'Mk3', 'FV'],
    ],
    ['TTS'],
  ),
];

export const SEAT_MODELS: readonly ModelDefinition[] = [
  defineModel('Alhambra', 'suv', [
    [1996, 2010, 'vagPreCan', 'Mk1', '7M'],
    [2011, 2022, 'vagPq35', 'Mk2', '7N'],
  ]),
  defineModel('Altea', 'hatchback', [[2004, 2015, 'vagPq35', 'Mk1', '5P']]),
  defineModel('Arona', 'suv', [[2018, IN_PRODUCTION, 'vagMqb', 'Mk1', 'KJ']]),
  defineModel('Ateca', 'suv', [[2016, IN_PRODUCTION, 'vagMqb', 'Mk1', '5F']]),
  defineModel('Cordoba', 'sedan', [[1996, 2009, 'vagPreCan']]),
  defineModel('Exeo', 'sedan', [[2009, 2013, 'vagPreCan', 'Mk1', '3R']]),
  defineModel('Ibiza', 'hatchback', [
    [1996, 2001, 'vagPreCan', 'Mk2', '6K'],
    [2002, 2008, 'vagPreCan', 'Mk3', '6L'],
    [2009, 2015, 'vagPq25', '6J', '6J'],
    [2016, 2017, 'vagPq26', '6P', '6J'],
    [2018, IN_PRODUCTION, 'vagMqb', 'Mk5', 'KJ'],
  ]),
  defineModel('Leon', 'hatchback', [
    [1999, 2005, 'vagPreCan', 'Mk1', '1M'],
    [2006, 2012, 'vagPq35', 'Mk2', '1P'],
    [2013, 2020, 'vagMqb', 'Mk3', '5F'],
    [2021, IN_PRODUCTION, 'vagMqbEvo', 'Mk4', 'KL'],
  ]),
  defineModel('Mii', 'hatchback', [[2012, 2021, 'vagPq25', 'Mk1', 'AA']]),
  defineModel('Tarraco', 'suv', [[2019, 2024, 'vagMqb', 'Mk1', 'KN']]),
  defineModel('Toledo', 'sedan', [
    [1996, 2004, 'vagPreCan', 'Mk2', '1M'],
    [2005, 2009, 'vagPq35', 'Mk3', '5P'],
    [2013, 2015, 'vagPq25', 'Mk4', 'NH'],
    [2016, 2019, 'vagPq26', 'Mk4', 'NH'],
  ]),
];

export const CUPRA_MODELS: readonly ModelDefinition[] = [
  defineModel('Ateca', 'suv', [[2018, IN_PRODUCTION, 'vagMqb']]),
  defineModel('Born', 'hatchback', [[2021, IN_PRODUCTION, 'vagMeb', 'Mk1', 'K1']]),
  defineModel('Formentor', 'suv', [[2020, IN_PRODUCTION, 'vagMqbEvo', 'Mk1', 'KM']]),
  defineModel('Leon', 'hatchback', [[2020, IN_PRODUCTION, 'vagMqbEvo']]),
  defineModel('Tavascan', 'suv', [[2024, IN_PRODUCTION, 'vagMeb']]),
  defineModel('Terramar', 'suv', [[2024, IN_PRODUCTION, 'vagMqbEvo']]),
];

export const SKODA_MODELS: readonly ModelDefinition[] = [
  defineModel('Citigo', 'hatchback', [[2012, 2020, 'vagPq25', 'Mk1', 'AA']]),
  defineModel('Elroq', 'suv', [[2025, IN_PRODUCTION, 'vagMeb', 'Mk1', 'NY']]),
  defineModel('Enyaq', 'suv', [[2021, IN_PRODUCTION, 'vagMeb', 'Mk1', 'NY']]),
  defineModel('Fabia', 'hatchback', [
    [2000, 2007, 'vagPreCan', 'Mk1', '6Y'],
    [2008, 2014, 'vagPq25', 'Mk2', '5J'],
    [2015, 2021, 'vagPq26', 'Mk3', 'NJ'],
    [2022, IN_PRODUCTION, 'vagMqb', 'Mk4', 'PJ'],
  ]),
  defineModel('Kamiq', 'suv', [[2019, IN_PRODUCTION, 'vagMqb', 'Mk1', 'NW']]),
  defineModel('Karoq', 'suv', [[2018, IN_PRODUCTION, 'vagMqb', 'Mk1', 'NU']]),
  defineModel('Kodiaq', 'suv', [
    [2017, 2023, 'vagMqb', 'Mk1', 'NS'],
    [2024, IN_PRODUCTION, 'vagMqbEvo', 'Mk2', 'PS'],
  ]),
  defineModel('Octavia', 'sedan', [
    [1997, 2004, 'vagPreCan', 'Mk1', '1U'],
    [2005, 2012, 'vagPq35', 'Mk2', '1Z'],
    [2013, 2019, 'vagMqb', 'Mk3', 'NE', '5E'],
    [2020, IN_PRODUCTION, 'vagMqbEvo', 'Mk4', 'NX'],
  ]),
  defineModel('Rapid', 'sedan', [
    [2012, 2015, 'vagPq25', 'Mk1', 'NH'],
    [2016, 2019, 'vagPq26', 'Mk1', 'NH'],
  ]),
  defineModel('Roomster', 'hatchback', [[2007, 2015, 'vagPq25', 'Mk1', '5J']]),
  defineModel('Scala', 'hatchback', [[2019, IN_PRODUCTION, 'vagMqb', 'Mk1', 'NW']]),
  defineModel('Superb', 'sedan', [
    [2002, 2008, 'vagPreCan', 'Mk1', '3U'],
    [2009, 2015, 'vagPq35', 'Mk2', '3T'],
    [2016, 2023, 'vagMqb', 'Mk3', '3V', 'NP'],
    [2024, IN_PRODUCTION, 'vagMqbEvo', 'Mk4', 'NZ'],
  ]),
  defineModel('Yeti', 'suv', [[2009, 2017, 'vagPq35', 'Mk1', '5L']]),
];
