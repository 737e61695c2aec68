/** Makes that share diagnostic protocols. Each family has one directory in the catalog. */
export type FamilyCode = 'vag' | 'toyota' | 'bmw' | 'nissan' | 'ford';

export const MAKES = {
  audi: { name: 'Audi', family: 'vag' },
  bmw: { name: 'BMW', family: 'bmw' },
  cupra: { name: 'Cupra', family: 'vag' },
  ford: { name: 'Ford', family: 'ford' },
  infiniti: { name: 'Infiniti', family: 'nissan' },
  lexus: { name: 'Lexus', family: 'toyota' },
  mini: { name: 'MINI', family: 'bmw' },
  nissan: { name: 'Nissan', family: 'nissan' },
  scion: { name: 'Scion', family: 'toyota' },
  seat: { name: 'SEAT', family: 'vag' },
  skoda: { name: 'Škoda', family: 'vag' },
  toyota: { name: 'Toyota', family: 'toyota' },
  volkswagen: { name: 'Volkswagen', family: 'vag' },
} as const satisfies Record<string, { name: string; family: FamilyCode }>;

export type SupportedMakeCode = keyof typeof MAKES;

/** `other` is any make that is read through generic OBD-II only. */
export type MakeCode = SupportedMakeCode | 'other';

export const MAKE_CODES = [...Object.keys(MAKES), 'other'] as readonly MakeCode[];

export function getFamily(make: MakeCode): FamilyCode | null {
  return make === 'other' ? null : MAKES[make].family;
}
