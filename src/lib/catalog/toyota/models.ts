/**
 * Sources: OBDb (Toyota-*, Lexus-* and Scion-* recordings by model year) and commaai/opendbc.
 * Other rows are model-written from public production years.
 */
import { IN_PRODUCTION, defineModel, type ModelDefinition } from '../vehicles/modelDefinition';

export const TOYOTA_MODELS: readonly ModelDefinition[] = [
  defineModel('4Runner', 'suv', [
    [1996, 2004, 'toyotaPreCan'],
    [2005, 2024, 'toyotaKwp'],
    [2025, IN_PRODUCTION, 'toyotaUds'],
  ]),
  defineModel('Auris', 'hatchback', [[2007, 2018, 'toyotaKwp']]),
  defineModel('Avalon', 'sedan', [
    [1996, 2004, 'toyotaPreCan'],
    [2005, 2018, 'toyotaKwp'],
    [2019, 2022, 'toyotaUds'],
  ]),
  defineModel('Avensis', 'sedan', [
    [1998, 2008, 'toyotaPreCan'],
    [2009, 2018, 'toyotaKwp'],
  ]),
  defineModel('Aygo', 'hatchback', [
    [2005, 2013, 'toyotaPreCan'],
    [2014, 2021, 'toyotaKwp'],
    [2022, IN_PRODUCTION, 'toyotaUds'],
  ]),
  defineModel('bZ4X', 'suv', [[2022, IN_PRODUCTION, 'toyotaUds']]),
  defineModel('C-HR', 'suv', [
    [2017, 2023, 'toyotaKwp', 'Mk1'],
    [2024, IN_PRODUCTION, 'toyotaUds', 'Mk2'],
  ]),
  defineModel('Camry', 'sedan', [
    [1996, 2006, 'toyotaPreCan'],
    [2007, 2017, 'toyotaKwp'],
    [2018, IN_PRODUCTION, 'toyotaUds'],
  ]),
  defineModel('Celica', 'sedan', [[1996, 2006, 'toyotaPreCan']]),
  defineModel('Corolla', 'sedan', [
    [1996, 2006, 'toyotaPreCan'],
    [2007, 2018, 'toyotaKwp'],
    [2019, IN_PRODUCTION, 'toyotaUds'],
  ]),
  defineModel('Corolla Cross', 'suv', [[2021, IN_PRODUCTION, 'toyotaUds']]),
  defineModel('Crown', 'sedan', [[2023, IN_PRODUCTION, 'toyotaUds']]),
  defineModel('FJ Cruiser', 'suv', [[2007, 2022, 'toyotaKwp']]),
  defineModel('Fortuner', 'suv', [
    [2005, 2011, 'toyotaPreCan'],
    [2012, IN_PRODUCTION, 'toyotaKwp'],
  ]),
  defineModel('GR86', 'sedan', [[2022, IN_PRODUCTION, 'toyotaUds']]),
  defineModel('GT86', 'sedan', [[2012, 2021, 'toyotaKwp']], ['86']),
  defineModel(
    'Highlander',
    'suv',
    [
      [2001, 2005, 'toyotaPreCan'],
      [2006, 2019, 'toyotaKwp'],
      [2020, IN_PRODUCTION, 'toyotaUds'],
    ],
    ['Kluger'],
  ),
  defineModel('Hilux', 'pickup', [
    [1996, 2011, 'toyotaPreCan'],
    [2012, IN_PRODUCTION, 'toyotaKwp'],
  ]),
  defineModel('iQ', 'hatchback', [[2009, 2015, 'toyotaKwp']]),
  defineModel('Land Cruiser', 'suv', [
    [1996, 2007, 'toyotaPreCan'],
    [2008, 2021, 'toyotaKwp'],
    [2022, IN_PRODUCTION, 'toyotaUds'],
  ]),
  defineModel(
    'Land Cruiser Prado',
    'suv',
    [
      [1996, 2009, 'toyotaPreCan'],
      [2010, 2023, 'toyotaKwp'],
      [2024, IN_PRODUCTION, 'toyotaUds'],
    ],
    ['Prado'],
  ),
  defineModel('Matrix', 'hatchback', [
    [2003, 2006, 'toyotaPreCan'],
    [2007, 2014, 'toyotaKwp'],
  ]),
  defineModel('Prius', 'hatchback', [
    [2000, 2003, 'toyotaPreCan', 'Mk1'],
    [2004, 2009, 'toyotaKwp', 'Mk2'],
    [2010, 2015, 'toyotaKwp', 'Mk3'],
    [2016, 2022, 'toyotaUds', 'Mk4'],
    [2023, IN_PRODUCTION, 'toyotaUds', 'Mk5'],
  ]),
  defineModel('Prius c', 'hatchback', [[2012, 2021, 'toyotaKwp']], ['Aqua']),
  defineModel('Prius v', 'hatchback', [[2012, 2021, 'toyotaKwp']], ['Prius Plus', 'Prius Alpha']),
  defineModel('RAV4', 'suv', [
    [1996, 2005, 'toyotaPreCan'],
    [2006, 2012, 'toyotaKwp', 'Mk3'],
    [2013, 2018, 'toyotaKwp', 'Mk4'],
    [2019, IN_PRODUCTION, 'toyotaUds', 'Mk5'],
  ]),
  defineModel('Sequoia', 'suv', [
    [2001, 2004, 'toyotaPreCan'],
    [2005, 2022, 'toyotaKwp'],
    [2023, IN_PRODUCTION, 'toyotaUds'],
  ]),
  defineModel('Sienna', 'suv', [
    [1998, 2006, 'toyotaPreCan'],
    [2007, 2020, 'toyotaKwp'],
    [2021, IN_PRODUCTION, 'toyotaUds'],
  ]),
  defineModel('Tacoma', 'pickup', [
    [1996, 2004, 'toyotaPreCan'],
    [2005, 2023, 'toyotaKwp'],
    [2024, IN_PRODUCTION, 'toyotaUds'],
  ]),
  defineModel('Tundra', 'pickup', [
    [2000, 2004, 'toyotaPreCan'],
    [2005, 2021, 'toyotaKwp'],
    [2022, IN_PRODUCTION, 'toyotaUds'],
  ]),
  defineModel('Venza', 'suv', [
    [2009, 2016, 'toyotaKwp'],
    [2021, 2024, 'toyotaUds'],
  ]),
  defineModel('Verso', 'hatchback', [[2009, 2018, 'toyotaKwp']]),
  defineModel(
    'Yaris',
    'hatchback',
    [
      [1999, 2005, 'toyotaPreCan', 'Mk1'],
      [2006, 2011, 'toyotaKwp', 'Mk2'],
      [2012, 2020, 'toyotaKwp', 'Mk3'],
      [2021, IN_PRODUCTION, 'toyotaUds', 'Mk4'],
    ],
    ['Vitz'],
  ),
  defineModel('Yaris Cross', 'suv', [[2021, IN_PRODUCTION, 'toyotaUds']]),
];

export const LEXUS_MODELS: readonly ModelDefinition[] = [
  defineModel('CT', 'hatchback', [[2011, 2022, 'toyotaKwp']]),
  defineModel('ES', 'sedan', [
    [1996, 2006, 'toyotaPreCan'],
    [2007, 2018, 'toyotaKwp'],
    [2019, IN_PRODUCTION, 'toyotaUds'],
  ]),
  defineModel('GS', 'sedan', [
    [1996, 2005, 'toyotaPreCan'],
    [2006, 2020, 'toyotaKwp'],
  ]),
  defineModel('GX', 'suv', [
    [2003, 2004, 'toyotaPreCan'],
    [2005, 2023, 'toyotaKwp'],
    [2024, IN_PRODUCTION, 'toyotaUds'],
  ]),
  defineModel(
    'IS',
    'sedan',
    [
      [1999, 2005, 'toyotaPreCan'],
      [2006, IN_PRODUCTION, 'toyotaKwp'],
    ],
    ['ISF'],
  ),
  defineModel('LBX', 'suv', [[2024, IN_PRODUCTION, 'toyotaUds']]),
  defineModel('LC', 'sedan', [[2018, IN_PRODUCTION, 'toyotaUds']]),
  defineModel('LS', 'sedan', [
    [1996, 2006, 'toyotaPreCan'],
    [2007, 2017, 'toyotaKwp'],
    [2018, IN_PRODUCTION, 'toyotaUds'],
  ]),
  defineModel('LX', 'suv', [
    [1996, 2007, 'toyotaPreCan'],
    [2008, 2021, 'toyotaKwp'],
    [2022, IN_PRODUCTION, 'toyotaUds'],
  ]),
  defineModel('NX', 'suv', [
    [2015, 2020, 'toyotaKwp'],
    [2021, IN_PRODUCTION, 'toyotaUds'],
  ]),
  defineModel('RC', 'sedan', [[2015, IN_PRODUCTION, 'toyotaKwp']], ['RCF']),
  defineModel('RX', 'suv', [
    [1998, 2005, 'toyotaPreCan'],
    [2006, 2022, 'toyotaKwp'],
    [2023, IN_PRODUCTION, 'toyotaUds'],
  ]),
  defineModel('RZ', 'suv', [[2023, IN_PRODUCTION, 'toyotaUds']]),
  defineModel('SC', 'sedan', [
    [1996, 2005, 'toyotaPreCan'],
    [2006, 2010, 'toyotaKwp'],
  ]),
  defineModel('TX', 'suv', [[2024, IN_PRODUCTION, 'toyotaUds']]),
  defineModel('UX', 'suv', [[2019, IN_PRODUCTION, 'toyotaUds']]),
];

export const SCION_MODELS: readonly ModelDefinition[] = [
  defineModel('FR-S', 'sedan', [[2013, 2016, 'toyotaKwp']]),
  defineModel('iM', 'hatchback', [[2016, 2016, 'toyotaKwp']]),
  defineModel('iQ', 'hatchback', [[2012, 2015, 'toyotaKwp']]),
  defineModel('tC', 'sedan', [[2005, 2016, 'toyotaKwp']]),
  defineModel('xA', 'hatchback', [[2004, 2006, 'toyotaPreCan']]),
  defineModel('xB', 'hatchback', [
    [2004, 2006, 'toyotaPreCan'],
    [2008, 2015, 'toyotaKwp'],
  ]),
  defineModel('xD', 'hatchback', [[2008, 2014, 'toyotaKwp']]),
];
