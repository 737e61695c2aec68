export type ArtworkBodyStyle = 'hatchback' | 'sedan' | 'suv' | 'pickup';

/** SVG path data and coordinates in a 640 × 240 view box. The vehicle faces right. */
interface VehicleShape {
  body: string;
  glass: string;
  pillars: string;
  seams: string;
  shoulderLine: string;
  handles: string;
  headlight: string;
  tailLight: string;
  mirror: { x: number; y: number };
  underbody: { y: number; height: number };
  wheels: { rearX: number; frontX: number; radius: number };
}

export const VEHICLE_SHAPES: Readonly<Record<ArtworkBodyStyle, VehicleShape>> = {
  hatchback: {
    body: 'M72 192 L44 188 Q26 184 24 166 L22 140 Q22 130 29 124 L33 100 Q35 92 42 85 L76 52 L64 45 Q63 41 70 39 C130 26 230 22 300 27 Q340 30 364 42 L452 90 C510 94 566 104 598 120 Q614 128 616 144 L618 172 Q618 190 600 192 L553 194 L553 176 A56 56 0 0 0 441 176 L441 196 L184 196 L184 176 A56 56 0 0 0 72 176 Z',
    glass:
      'M122 84 L146 50 Q150 44 160 43 C220 36 290 35 322 40 Q342 43 356 52 L422 92 Q426 97 418 97 L134 90 Q119 89 122 84 Z',
    pillars: 'M254 38 L264 38 L272 93 L258 92 Z',
    seams:
      'M264 98 Q270 140 266 186 M426 100 Q436 140 428 186 M136 92 Q140 108 164 118 Q194 140 196 186 M200 170 L428 174',
    shoulderLine: 'M40 112 C200 110 400 116 560 122',
    handles: 'M168 104 h21 M288 108 h21',
    headlight: 'M556 116 Q590 120 609 134 L606 140 Q574 136 556 122 Z',
    tailLight: 'M32 102 L76 104 L68 114 L30 118 Z',
    mirror: { x: 398, y: 86 },
    underbody: { y: 116, height: 76 },
    wheels: { rearX: 128, frontX: 497, radius: 46 },
  },
  sedan: {
    body: 'M94 194 L40 188 Q20 184 17 166 L15 146 Q15 138 21 133 L22 108 Q20 99 30 98 L88 93 C130 70 170 48 226 42 C280 37 326 39 352 46 Q372 52 388 62 L446 98 C510 102 576 112 606 126 Q622 134 623 150 L624 176 Q624 193 606 194 L566 196 L566 178 A54 54 0 0 0 458 178 L458 198 L202 198 L202 178 A54 54 0 0 0 94 178 Z',
    glass:
      'M146 88 C176 66 204 56 240 52 C290 48 326 50 346 56 Q362 61 376 71 L416 100 Q420 105 412 105 L164 99 Q142 97 146 88 Z',
    pillars: 'M268 51 L278 51 L286 101 L272 101 Z',
    seams:
      'M278 106 Q284 146 280 188 M428 108 Q440 146 432 188 M160 101 Q164 116 186 126 Q212 146 214 188 M218 173 L432 177',
    shoulderLine: 'M30 118 C200 116 420 122 570 129',
    handles: 'M190 111 h21 M302 115 h21',
    headlight: 'M564 122 Q598 126 617 141 L614 147 Q582 143 564 128 Z',
    tailLight: 'M22 110 L72 111 L62 121 L21 124 Z',
    mirror: { x: 392, y: 94 },
    underbody: { y: 120, height: 72 },
    wheels: { rearX: 148, frontX: 512, radius: 44 },
  },
  suv: {
    body: 'M74 182 L44 178 Q26 174 24 156 L22 126 Q22 116 28 110 L31 84 Q33 76 39 69 L68 32 L56 26 Q55 22 62 20 C140 10 250 8 316 12 Q348 14 368 26 L446 72 C510 76 570 84 600 96 Q616 103 617 120 L619 160 Q619 180 600 182 L562 184 L562 171 A62 62 0 0 0 438 171 L438 186 L198 186 L198 171 A62 62 0 0 0 74 171 Z',
    glass:
      'M84 64 L106 34 Q110 29 120 28 C200 21 290 20 326 24 Q346 26 360 36 L418 74 Q422 79 414 79 L96 71 Q80 70 84 64 Z',
    pillars: 'M262 23 L272 23 L280 75 L266 74 Z M160 26 L168 25 L156 72 L146 71 Z',
    seams:
      'M272 80 Q278 126 274 176 M422 82 Q432 126 425 176 M152 76 Q154 96 178 110 Q208 132 210 176 M214 158 L426 161',
    shoulderLine: 'M36 94 C200 92 400 96 560 100',
    handles: 'M180 86 h21 M296 89 h21',
    headlight: 'M556 95 Q592 98 612 110 L610 117 Q576 114 556 102 Z',
    tailLight: 'M31 84 L80 86 L72 96 L29 100 Z',
    mirror: { x: 394, y: 68 },
    underbody: { y: 106, height: 76 },
    wheels: { rearX: 136, frontX: 500, radius: 51 },
  },
  pickup: {
    body: 'M82 180 L28 176 Q12 174 12 162 L12 150 L18 146 L18 90 Q18 82 27 82 L212 84 L220 34 Q222 22 236 21 C290 17 350 17 378 21 Q398 24 412 36 L468 80 C524 82 580 86 606 94 Q621 99 622 114 L623 142 L627 147 L627 166 Q626 181 608 182 L580 184 L580 174 A59 59 0 0 0 462 174 L462 186 L200 186 L200 174 A59 59 0 0 0 82 174 Z',
    glass:
      'M236 76 L241 40 Q242 33 251 32 C296 29 346 29 374 32 Q390 34 402 44 L444 81 Q448 87 439 87 L244 84 Q235 84 236 76 Z',
    pillars: 'M318 31 L329 31 L332 85 L318 84 Z',
    seams:
      'M212 86 L212 184 M325 88 L326 178 M448 90 Q456 130 450 178 M228 88 L228 178 M230 162 L450 164 M22 91 L210 93 M20 147 L84 149 M580 146 L622 144',
    shoulderLine: 'M40 104 C200 103 420 106 576 108',
    handles: 'M242 97 h21 M340 99 h21',
    headlight: 'M578 100 L614 104 Q619 110 619 120 L592 118 Q580 112 578 100 Z',
    tailLight: 'M19 96 L38 97 L34 130 L19 132 Z',
    mirror: { x: 420, y: 75 },
    underbody: { y: 110, height: 70 },
    wheels: { rearX: 141, frontX: 521, radius: 48 },
  },
};
