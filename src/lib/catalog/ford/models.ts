/**
 * Sources: OBDb (Ford-* generations.yaml) and commaai/opendbc (ford/values.py).
 * Other rows are model-written from public production years.
 */
import { IN_PRODUCTION, defineModel, type ModelDefinition } from '../vehicles/modelDefinition';

export const FORD_MODELS: readonly ModelDefinition[] = [
  defineModel('B-Max', 'hatchback', [[2012, 2017, 'fordUds']]),
  defineModel('Bronco', 'suv', [[2021, IN_PRODUCTION, 'fordUds']]),
  defineModel('Bronco Sport', 'suv', [[2021, IN_PRODUCTION, 'fordUds']]),
  defineModel(
    'C-Max',
    'hatchback',
    [
      [2004, 2010, 'fordEarlyCan', 'Mk1'],
      [2011, 2019, 'fordUds', 'Mk2'],
    ],
    ['Focus C-Max'],
  ),
  defineModel('EcoSport', 'suv', [[2013, 2022, 'fordUds']]),
  defineModel('Edge', 'suv', [
    [2007, 2010, 'fordEarlyCan'],
    [2011, 2024, 'fordUds'],
  ]),
  defineModel('Escape', 'suv', [
    [2001, 2004, 'fordPreCan'],
    [2005, 2012, 'fordEarlyCan'],
    [2013, IN_PRODUCTION, 'fordUds'],
  ]),
  defineModel('Expedition', 'suv', [
    [1997, 2004, 'fordPreCan'],
    [2005, 2014, 'fordEarlyCan'],
    [2015, IN_PRODUCTION, 'fordUds'],
  ]),
  defineModel('Explorer', 'suv', [
    [1996, 2003, 'fordPreCan'],
    [2004, 2010, 'fordEarlyCan'],
    [2011, IN_PRODUCTION, 'fordUds'],
  ]),
  defineModel('F-150', 'pickup', [
    [1996, 2003, 'fordPreCan'],
    [2004, 2010, 'fordEarlyCan'],
    [2011, 2014, 'fordUds'],
    [2015, 2020, 'fordF150Gen13'],
    [2021, IN_PRODUCTION, 'fordF150Gen14'],
  ]),
  defineModel('F-150 Lightning', 'pickup', [
    [1999, 2004, 'fordPreCan'],
    [2022, IN_PRODUCTION, 'fordF150Gen14'],
  ]),
  defineModel(
    'F-250',
    'pickup',
    [
      [1996, 2004, 'fordPreCan'],
      [2005, 2010, 'fordEarlyCan'],
      [2011, IN_PRODUCTION, 'fordUds'],
    ],
    ['Super Duty'],
  ),
  defineModel('F-350', 'pickup', [
    [1996, 2004, 'fordPreCan'],
    [2005, 2010, 'fordEarlyCan'],
    [2011, IN_PRODUCTION, 'fordUds'],
  ]),
  defineModel('Fiesta', 'hatchback', [
    [1996, 2002, 'fordPreCan'],
    [2003, 2008, 'fordEarlyCan'],
    [2009, 2023, 'fordUds'],
  ]),
  defineModel('Flex', 'suv', [
    [2009, 2012, 'fordEarlyCan'],
    [2013, 2019, 'fordUds'],
  ]),
  defineModel('Focus', 'hatchback', [
    [1998, 2004, 'fordPreCan', 'Mk1'],
    [2005, 2010, 'fordEarlyCan', 'Mk2'],
    [2011, 2018, 'fordUds', 'Mk3'],
    [2019, 2025, 'fordUds', 'Mk4'],
  ]),
  defineModel('Fusion', 'sedan', [
    [2003, 2012, 'fordEarlyCan'],
    [2013, 2020, 'fordUds'],
  ]),
  defineModel('Galaxy', 'suv', [
    [1996, 2005, 'fordPreCan'],
    [2006, 2014, 'fordEarlyCan'],
    [2015, 2023, 'fordUds'],
  ]),
  defineModel('Ka', 'hatchback', [
    [1996, 2008, 'fordPreCan'],
    [2016, 2021, 'fordUds'],
  ]),
  defineModel('Kuga', 'suv', [
    [2008, 2012, 'fordEarlyCan', 'Mk1'],
    [2013, 2019, 'fordUds', 'Mk2'],
    [2020, IN_PRODUCTION, 'fordUds', 'Mk3'],
  ]),
  defineModel('Maverick', 'pickup', [[2022, IN_PRODUCTION, 'fordUds']]),
  defineModel('Mondeo', 'sedan', [
    [1996, 2006, 'fordPreCan', 'Mk3'],
    [2007, 2014, 'fordEarlyCan', 'Mk4'],
    [2015, 2022, 'fordUds', 'Mk5'],
  ]),
  defineModel('Mustang', 'sedan', [
    [1996, 2004, 'fordPreCan'],
    [2005, 2014, 'fordEarlyCan', 'S197'],
    [2015, 2023, 'fordUds', 'S550'],
    [2024, IN_PRODUCTION, 'fordUds', 'S650'],
  ]),
  defineModel('Mustang Mach-E', 'suv', [[2021, IN_PRODUCTION, 'fordUds']], ['Mach-E']),
  defineModel('Puma', 'suv', [
    [1997, 2002, 'fordPreCan'],
    [2020, IN_PRODUCTION, 'fordUds'],
  ]),
  defineModel('Ranger', 'pickup', [
    [1996, 2004, 'fordPreCan'],
    [2005, 2011, 'fordEarlyCan'],
    [2012, IN_PRODUCTION, 'fordUds'],
  ]),
  defineModel('S-Max', 'suv', [
    [2006, 2014, 'fordEarlyCan', 'Mk1'],
    [2015, 2023, 'fordUds', 'Mk2'],
  ]),
  defineModel('Taurus', 'sedan', [
    [1996, 2003, 'fordPreCan'],
    [2004, 2012, 'fordEarlyCan'],
    [2013, 2019, 'fordUds'],
  ]),
  defineModel('Transit', 'suv', [
    [1996, 2006, 'fordPreCan'],
    [2007, 2013, 'fordEarlyCan'],
    [2014, IN_PRODUCTION, 'fordUds'],
  ]),
  defineModel('Transit Connect', 'suv', [
    [2003, 2013, 'fordEarlyCan'],
    [2014, 2023, 'fordUds'],
  ]),
  defineModel('Transit Custom', 'suv', [[2013, IN_PRODUCTION, 'fordUds']], ['Tourneo Custom']),
];
