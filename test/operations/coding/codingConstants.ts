export const NEEDLE_SWEEP = 'vagMqb.cluster.needleSweep';
export const LAP_TIMER = 'vagMqb.cluster.lapTimer';
export const BELT_CHIME = 'toyotaKwp.seatBeltBuzzers.driverBeltChime';
export const REMOTE_HORN = 'nissanR51.body.remoteHorn';

/** DID 0600 of the simulated Golf's cluster before any write. */
export const CLUSTER_CODING = '07A428186F8C00080188690B5601082080000000';
