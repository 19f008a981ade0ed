import type { AlertStatus, AlertType } from '../../../domain/alert';
import type { StatusStyle } from '../Badge';

export const ALERT_TYPE_STYLES: Record<AlertType, StatusStyle> = {
  low_fuel: { icon: 'gas-pump', tint: 'amber' },
  meter_fault: { icon: 'tachometer-alt', tint: 'blue' },
  suspicious_fill: { icon: 'exclamation-triangle', tint: 'red' },
  other: { icon: 'flag', tint: 'muted' },
};

export const ALERT_STATUS_STYLES: Record<AlertStatus, StatusStyle> = {
  open: { icon: 'dot-circle', tint: 'amber' },
  in_progress: { icon: 'wrench', tint: 'blue' },
  resolved: { icon: 'check', tint: 'green' },
};
