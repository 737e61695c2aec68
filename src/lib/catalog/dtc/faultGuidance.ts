import type { MessageKey } from '../../i18n/messageFormatter';
import type { ModuleKind } from '../diagnostics/moduleKinds';
import { SPECIFIC_RANGES, SUBSYSTEM_RANGES, type CodeRangeTable } from './codeRanges';
import { COMMON_CAUSES } from './commonCauses';
import type { FaultIdentity } from './faultIdentity';
import {
  FAULT_CATEGORIES,
  GUIDANCE_RULES,
  URGENCIES,
  type FaultCategory,
  type GuidanceRule,
  type Urgency,
} from './guidanceRules';
import { findMakerFault } from './makerFaults';
import { MODULE_CATEGORIES } from './moduleCategories';
import type { WarningLight } from './warningLights';

const NETWORK_CODE_PREFIX = 'U0';

interface FaultGuidance {
  urgency: Urgency;
  systemKey: MessageKey;
  /** The heading of the advice, such as "Have it checked soon". */
  urgencyKey: MessageKey;
  nextStepKey: MessageKey;
  /** Empty where the catalog has no causes for the code. */
  causeKeys: MessageKey[];
}

/** SAE codes have a fixed length and upper-case hex digits, so string order is numeric order. */
function isCodeInRange(code: string, range: string): boolean {
  const [firstCode = range, lastCode = range] = range.split('-');
  return firstCode <= code && code <= lastCode;
}

function findRangeCategory(table: CodeRangeTable, code: string): FaultCategory | undefined {
  return FAULT_CATEGORIES.find((category) =>
    table[category]?.some((range) => isCodeInRange(code, range)),
  );
}

function findGenericCategory(fault: FaultIdentity): FaultCategory | undefined {
  if (fault.numbering === 'maker') return undefined;
  return (
    findRangeCategory(SPECIFIC_RANGES, fault.code) ??
    findRangeCategory(SUBSYSTEM_RANGES, fault.code)
  );
}

function getModuleRule(moduleKind: ModuleKind): GuidanceRule {
  return GUIDANCE_RULES[MODULE_CATEGORIES[moduleKind]];
}

function isUrgent(rule: GuidanceRule): boolean {
  return URGENCIES.indexOf(rule.urgency) >= URGENCIES.indexOf('urgent');
}

function selectGuidanceRule(fault: FaultIdentity, moduleKind: ModuleKind): GuidanceRule {
  const moduleRule = getModuleRule(moduleKind);
  const codeCategory = findMakerFault(fault)?.category ?? findGenericCategory(fault);
  if (codeCategory === undefined) return moduleRule;

  // Even a minor code, such as a low supply voltage, can disable a safety-critical module.
  const codeRule = GUIDANCE_RULES[codeCategory];
  return isUrgent(moduleRule) && !isUrgent(codeRule) ? moduleRule : codeRule;
}

/** Guidance for any fault: by its code or code range, else by the module that reports it. */
export function getFaultGuidance(fault: FaultIdentity, moduleKind: ModuleKind): FaultGuidance {
  const { system, urgency, nextStep } = selectGuidanceRule(fault, moduleKind);
  const causeIds = fault.numbering === 'sae' ? (COMMON_CAUSES[fault.code] ?? []) : [];
  return {
    urgency,
    systemKey: `faultGuidance.systems.${system}`,
    urgencyKey: `faultGuidance.urgencies.${urgency}`,
    nextStepKey: `faultGuidance.nextSteps.${nextStep}`,
    causeKeys: causeIds.map((causeId) => `faultGuidance.causes.${causeId}` as const),
  };
}

/** The dashboard light that the fault relates to. Whether it is lit is known only from the car. */
export function getWarningLight(fault: FaultIdentity, moduleKind: ModuleKind): WarningLight | null {
  const { light } = selectGuidanceRule(fault, moduleKind);
  const moduleRule = getModuleRule(moduleKind);
  // A network code names another module, but it is the reporting module that loses a function.
  if (fault.code.startsWith(NETWORK_CODE_PREFIX)) return moduleRule.light ?? light;
  return isUrgent(moduleRule) ? (light ?? moduleRule.light) : light;
}
