/** Durations of the link model in docs/performance.md. They are assumptions, not measurements. */
export interface LinkModel {
  /** From the phone to the adapter and back. */
  roundTripMs: number;
  /** Whether events keep their order but take no time, so that no clock has to advance. */
  isInstant: boolean;
}

export const LINK_MODELS = {
  typical: { roundTripMs: 60, isInstant: false },
  slow: { roundTripMs: 120, isInstant: false },
  instant: { roundTripMs: 0, isInstant: true },
} satisfies Record<string, LinkModel>;

export type LinkModelId = keyof typeof LINK_MODELS;

export const ECU_RESPONSE_MS = 20;
export const FRAME_INTERVAL_MS = 2;
export const ADAPTIVE_IDLE_WAIT_MS = 50;
export const FULL_RESET_MS = 900;
export const PROTOCOL_SEARCH_MS = 5000;
