/** Sources: idlesign/vininfo (wmi.py) and commaai/opendbc (volkswagen/values.py). */
import type { SupportedMakeCode } from './makes';

/**
 * Patterns for the world manufacturer identifier, VIN positions 1 to 3. The first match applies, so
 * a make precedes the parent whose prefix it shares. A row with several makes lists the most common
 * one first.
 */
const MANUFACTURER_PATTERNS: readonly (readonly [RegExp, ...SupportedMakeCode[]])[] = [
  [/^(WV[WG123]|1V[W2]|3V[WV]|8AW|9BW|LSV)/, 'volkswagen'],
  [/^LFV/, 'volkswagen', 'audi'],
  [/^XW8/, 'volkswagen', 'skoda'],
  [/^(WAU|WA1|WUA|TRU)/, 'audi'],
  [/^VSS/, 'seat', 'cupra'],
  [/^TMB/, 'skoda'],
  [/^(JT[HJ68]|2T2|58A)/, 'lexus'],
  [/^JT[KL]/, 'scion'],
  [/^([J245]T|3T[MY]|5YF|7MU|7SV|SB1|VNK|NMT|TW1|XW7|MR[0-3])/, 'toyota'],
  [/^(MHF|MBJ|PN[12]|RL4|AHT|6T1|8AJ|9BR|LFM|LTV|LVG|WZ1|YAR)/, 'toyota'],
  [/^WM[WZ]/, 'mini'],
  [/^(WB[A-Z]|5U[XM]|4US|5YM|3M[WF]|98M|LBV|MMF|PM1)/, 'bmw'],
  [/^(JN[KRX]|5N3|3PC|SJK)/, 'infiniti'],
  [/^(JN[^ACE]|[13]N\d|4N2|5N1|5BZ|SJN|VSK|VWA|Z8N)/, 'nissan'],
  [/^(MDH|MNT|MHB|PN8|ADN|6F4|8AN|94D|LGB|LJN)/, 'nissan'],
  [/^([123]F[AMT]|1FD|WF0|VS6|SFA|NM0|X9F|Z6F|6FP|8AF|9BF|AFA|LVS|MAJ|MN[AB]|MPB)/, 'ford'],
];

/** The supported makes that use the manufacturer identifier of `vin`. */
export function listMakesByVin(vin: string): SupportedMakeCode[] {
  for (const [pattern, ...makes] of MANUFACTURER_PATTERNS) {
    if (pattern.test(vin)) return makes;
  }
  return [];
}
