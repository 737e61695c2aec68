import type { Language } from '../i18n/messageTypes';

// Every string of a document is localised plain text. Only `renderHtml` knows markup.

export type DocumentTone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export interface DocumentStatus {
  label: string;
  tone: DocumentTone;
}

export interface LabeledText {
  label: string;
  value: string;
}

export interface DocumentRow {
  /** A short text before `label`, such as a fault code. */
  header?: string;
  label: string;
  value?: string;
  status?: DocumentStatus;
  notes?: readonly string[];
  /** Illustrates `value`. `fraction` is from 0 to 1. */
  bar?: { fraction: number; tone: DocumentTone };
}

export interface DocumentSection {
  title: string;
  status?: DocumentStatus;
  notes?: readonly string[];
  /** An emphasised text after `notes`. */
  callout?: string;
  rows: readonly DocumentRow[];
}

/** The part of a document that depends on the kind of its history entry. */
export interface DocumentContent {
  /** The result in a few words. */
  status: DocumentStatus;
  summaryLines: readonly string[];
  sections: readonly DocumentSection[];
}

export interface ExportDocument extends DocumentContent {
  language: Language;
  title: string;
  dateTime: string;
  vehicleName: string;
  vehicleDetails: readonly LabeledText[];
  footer: string;
}

export function hasRows({ rows }: DocumentSection): boolean {
  return rows.length > 0;
}

/** Drops empty texts and false conditions, as in `[isCleared && clearedText]`. */
export function listPresentTexts(texts: readonly (string | false | null | undefined)[]): string[] {
  return texts.filter((text): text is string => Boolean(text));
}
