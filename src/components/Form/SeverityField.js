import { SEVERITIES, SEVERITY_LABELS } from '../../domain/severity.js';
import { SEVERITY_COLORS } from '../../styles/tokens.js';
import { SegmentedControl } from './SegmentedControl.js';

const OPTIONS = SEVERITIES.map((severity) => ({
  value: severity,
  label: SEVERITY_LABELS[severity],
  accent: SEVERITY_COLORS[severity],
}));

export function SeverityField(props) {
  return <SegmentedControl options={OPTIONS} {...props} />;
}
