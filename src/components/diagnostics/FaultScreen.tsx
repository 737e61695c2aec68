import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { DiagnosticsQueryScreen } from '@/components/diagnostics/DiagnosticsQueryScreen';
import { FaultBadges, type ScanFaultProps } from '@/components/diagnostics/FaultBadges';
import { FreezeFrameCard } from '@/components/diagnostics/FreezeFrameCard';
import { ModuleInformationLink } from '@/components/diagnostics/ModuleInformationLink';
import { useModuleActions } from '@/components/diagnostics/useModuleActions';
import { useScannedCar } from '@/components/diagnostics/useScannedCar';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { TechnicalDetails } from '@/components/ui/TechnicalDetails';
import type { Tone } from '@/constants/theme';
import { describeFailureType } from '@/lib/catalog/dtc/describeFailureType';
import { describeFault } from '@/lib/catalog/dtc/describeFault';
import { getFaultGuidance } from '@/lib/catalog/dtc/faultGuidance';
import type { Urgency } from '@/lib/catalog/dtc/guidanceRules';
import { MAKES } from '@/lib/catalog/vehicles/makes';
import type { Fault } from '@/lib/db/faults';
import { formatFaultTitle } from '@/lib/documents/faultTexts';
import { useDiagnosticsTask } from '@/lib/hooks/diagnostics/useDiagnostics';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useScan } from '@/lib/hooks/diagnostics/useScans';
import { useVehicle } from '@/lib/hooks/garage/useVehicles';
import type { MessageKey } from '@/lib/i18n/messageFormatter';
import {
  findScanModule,
  formatFaultKey,
  getFaultIdentity,
} from '@/lib/operations/diagnostics/faultRules';
import { formatHexNumber } from '@/lib/protocol/hex';
import { showToast } from '@/lib/toast';

const SEARCH_URL = 'https://duckduckgo.com/?q=';

const URGENCY_TONES: Record<Urgency, Tone> = {
  routine: 'neutral',
  soon: 'accent',
  urgent: 'danger',
  stop: 'danger',
};

function getStatusNoteKey(fault: Fault): MessageKey {
  if (fault.clearedAt !== null) return 'diagnostics.fault.notes.cleared';
  if (fault.obdLists.includes('permanent')) return 'diagnostics.fault.notes.permanent';
  return `diagnostics.fault.notes.${fault.isStatusReported ? fault.status : 'unreported'}`;
}

function WebSearchBanner({ scan, fault }: ScanFaultProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const make = useVehicle(scan.vehicleId)?.make ?? 'other';

  function openSearch(): void {
    const makeName = make === 'other' ? 'OBD-II' : MAKES[make].name;
    const query = formatMessage('diagnostics.fault.searchQuery', { makeName, code: fault.code });
    Linking.openURL(SEARCH_URL + encodeURIComponent(query)).catch(() =>
      showToast(formatMessage('diagnostics.fault.searchFailed'), 'error'),
    );
  }

  return (
    <Banner
      message={formatMessage('diagnostics.fault.noDescription')}
      action={{ label: formatMessage('diagnostics.fault.searchWeb'), onPress: openSearch }}
    />
  );
}

function FaultTechnicalDetails({ module, fault }: ScanFaultProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { code = fault.code, statusByte = null } = fault.makerRecord ?? {};
  const items = [
    { label: formatMessage('diagnostics.fault.code'), value: formatFaultKey(fault) },
    { label: formatMessage('diagnostics.module.address'), value: module.address },
  ];
  if (code !== fault.code) {
    items.push({ label: formatMessage('diagnostics.fault.makerNumber'), value: code });
  }
  if (statusByte !== null) {
    items.push({
      label: formatMessage('diagnostics.fault.statusByte'),
      value: formatHexNumber(statusByte),
    });
  }
  return <TechnicalDetails items={items} />;
}

function FaultDetail(props: ScanFaultProps): ReactElement {
  const { scan, module, fault } = props;
  const localizer = useLocalizer();
  const { formatMessage, language } = localizer;
  const car = useScannedCar(scan);
  const task = useDiagnosticsTask(scan.vehicleId);
  const isReadingDetails = task?.kind === 'details' || task?.progress?.scan.id === scan.id;
  const identity = getFaultIdentity(scan, fault);
  const guidance = getFaultGuidance(identity, module.kind);
  const failureType =
    fault.failureType === null ? null : describeFailureType(fault.failureType, language);
  const footer = useModuleActions(scan, module);

  return (
    <Screen title={fault.code} footer={footer}>
      <FaultBadges {...props} />
      <AppText variant="heading" selectable>
        {formatFaultTitle(localizer, scan, props)}
      </AppText>
      {failureType !== null && <AppText tone="neutral">{failureType}</AppText>}
      {fault.clearedAt === null && (
        <Card edgeTone={URGENCY_TONES[guidance.urgency]}>
          <AppText variant="label">{formatMessage(guidance.urgencyKey)}</AppText>
          <AppText tone="neutral">{formatMessage(guidance.nextStepKey)}</AppText>
        </Card>
      )}
      <AppText variant="secondary">{formatMessage(getStatusNoteKey(fault))}</AppText>
      {describeFault(identity, language) === null && <WebSearchBanner {...props} />}
      {guidance.causeKeys.length > 0 && (
        <Card icon="search" title={formatMessage('diagnostics.fault.causes')}>
          {guidance.causeKeys.map((causeKey) => (
            <AppText key={causeKey}>{formatMessage(causeKey)}</AppText>
          ))}
        </Card>
      )}
      <FreezeFrameCard
        freezeFrame={fault.freezeFrame}
        isLoading={car !== null && isReadingDetails}
      />
      <ModuleInformationLink vehicleId={scan.vehicleId} address={module.address} />
      <FaultTechnicalDetails {...props} />
    </Screen>
  );
}

export function FaultScreen({
  scanId,
  address,
  faultKey,
}: {
  scanId: string;
  address: string;
  faultKey: string;
}): ReactElement {
  const { formatMessage } = useLocalizer();
  const scanQuery = useScan(scanId);
  const scan = scanQuery.data;
  const module = scan && findScanModule(scan, address);
  const fault = module?.faults.find((candidate) => formatFaultKey(candidate) === faultKey);
  if (!module || !fault) {
    return (
      <DiagnosticsQueryScreen title={formatMessage('diagnostics.fault.title')} query={scanQuery} />
    );
  }
  return <FaultDetail scan={scan} module={module} fault={fault} />;
}
